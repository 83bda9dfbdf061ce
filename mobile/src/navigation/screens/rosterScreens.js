export const rosterScreens = { management: {}, shared: {} };
