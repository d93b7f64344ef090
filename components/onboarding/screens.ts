export const onboardingScreens = {};
