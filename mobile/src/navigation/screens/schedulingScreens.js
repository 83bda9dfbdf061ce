export const schedulingScreens = { management: {}, shared: {} };
