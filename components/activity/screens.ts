export const activityScreens = {};
