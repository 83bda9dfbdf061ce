export const peopleScreens = { management: {}, shared: {} };
