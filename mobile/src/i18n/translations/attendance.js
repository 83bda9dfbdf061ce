export const attendance = { zh: {}, en: {} };
