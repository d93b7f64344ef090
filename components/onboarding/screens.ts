import { OnboardingAdminScreen } from './OnboardingAdminScreen';
import { OnboardingEditorScreen } from './OnboardingEditorScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { OnboardingStepScreen } from './OnboardingStepScreen';

export const onboardingScreens = {
  OnboardingChecklist: OnboardingScreen,
  OnboardingStep: OnboardingStepScreen,
  OnboardingAdmin: OnboardingAdminScreen,
  OnboardingEditor: OnboardingEditorScreen,
};
