export const approvals = { zh: {}, en: {} };
