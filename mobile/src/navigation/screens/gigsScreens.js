export const gigsScreens = { management: {}, shared: {} };
