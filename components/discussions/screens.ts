export const discussionsScreens = {};
