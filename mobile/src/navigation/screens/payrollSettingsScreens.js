export const payrollSettingsScreens = { management: {}, shared: {} };
