export const dashboard = { zh: {}, en: {} };
