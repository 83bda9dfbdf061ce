export const dashboardScreens = { management: {}, shared: {} };
