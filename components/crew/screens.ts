export const crewScreens = {};
