export const recruiting = { zh: {}, en: {} };
