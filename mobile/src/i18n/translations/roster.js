export const roster = { zh: {}, en: {} };
