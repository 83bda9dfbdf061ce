export const notificationsScreens = { management: {}, shared: {} };
