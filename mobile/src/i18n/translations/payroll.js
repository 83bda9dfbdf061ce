export const payroll = { zh: {}, en: {} };
