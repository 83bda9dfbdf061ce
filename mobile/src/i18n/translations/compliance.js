export const compliance = { zh: {}, en: {} };
