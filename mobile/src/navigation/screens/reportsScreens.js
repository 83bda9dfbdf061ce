export const reportsScreens = { management: {}, shared: {} };
