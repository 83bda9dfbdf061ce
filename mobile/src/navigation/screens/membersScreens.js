export const membersScreens = { management: {}, shared: {} };
