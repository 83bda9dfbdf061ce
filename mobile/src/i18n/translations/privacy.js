export const privacy = { zh: {}, en: {} };
