export const payrollSettings = { zh: {}, en: {} };
