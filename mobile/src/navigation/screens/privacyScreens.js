export const privacyScreens = { management: {}, shared: {} };
