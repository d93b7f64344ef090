export const reportsScreens = {};
