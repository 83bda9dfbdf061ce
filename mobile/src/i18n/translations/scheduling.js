export const scheduling = { zh: {}, en: {} };
