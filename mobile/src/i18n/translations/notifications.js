export const notifications = { zh: {}, en: {} };
