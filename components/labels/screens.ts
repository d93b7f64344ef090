export const labelsScreens = {};
