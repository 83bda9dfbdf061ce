export const referrals = { zh: {}, en: {} };
