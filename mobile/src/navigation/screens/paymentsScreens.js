export const paymentsScreens = { management: {}, shared: {} };
