export const referralsScreens = { management: {}, shared: {} };
