export const reviewListsScreens = {};
