export const knowledgeScreens = {};
