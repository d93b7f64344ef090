export const updatesScreens = {};
