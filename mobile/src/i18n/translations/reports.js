export const reports = { zh: {}, en: {} };
