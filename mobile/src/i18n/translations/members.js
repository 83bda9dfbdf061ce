export const members = { zh: {}, en: {} };
