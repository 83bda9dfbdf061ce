export const attendanceScreens = { management: {}, shared: {} };
