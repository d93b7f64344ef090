export const cropScreens = {};
