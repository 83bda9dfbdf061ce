export const documentsScreens = { management: {}, shared: {} };
