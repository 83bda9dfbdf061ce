export const gigs = { zh: {}, en: {} };
