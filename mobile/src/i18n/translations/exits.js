export const exits = { zh: {}, en: {} };
