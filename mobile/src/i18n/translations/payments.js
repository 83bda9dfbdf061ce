export const payments = { zh: {}, en: {} };
