export const documents = { zh: {}, en: {} };
