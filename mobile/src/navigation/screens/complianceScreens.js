export const complianceScreens = { management: {}, shared: {} };
