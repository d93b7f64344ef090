export const hoursScreens = {};
