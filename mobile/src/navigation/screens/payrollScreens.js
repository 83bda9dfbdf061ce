export const payrollScreens = { management: {}, shared: {} };
