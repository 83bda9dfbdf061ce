export const approvalsScreens = { management: {}, shared: {} };
