export const people = { zh: {}, en: {} };
