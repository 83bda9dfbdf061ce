export const recruitingScreens = { management: {}, shared: {} };
