export const exitsScreens = { management: {}, shared: {} };
