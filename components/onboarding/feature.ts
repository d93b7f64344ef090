import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';

import type { Feature } from '@/components/common';
import { useListOnboardingItemsQuery } from '@/services/api';
import { useProfile } from '@/store';

import { OnboardingScreen } from './OnboardingScreen';
import { useOnboarding } from './useOnboarding';

function OnboardingSync() {
  useListOnboardingItemsQuery();
  return null;
}

/** A new starter has the tab instead. */
function useHasUnfinishedOnboarding(): boolean {
  const { isNewStarter } = useProfile();
  return useOnboarding().nextStep !== undefined && !isNewStarter;
}

export const onboardingFeature: Feature = {
  tab: {
    name: 'Onboarding',
    icon: 'clipboard-check',
    Screen: OnboardingScreen,
    getLabel: (t) => t('onboarding.title'),
    isVisible: ({ isNewStarter, permissions }) => isNewStarter && permissions.includes('knowledge.read'),
  },
  profileRows: [
    {
      permission: 'knowledge.read',
      picture: wavingHand,
      getLabel: (t) => t('onboarding.finish'),
      open: (navigation) => navigation.navigate('OnboardingChecklist'),
      useIsVisible: useHasUnfinishedOnboarding,
    },
  ],
  adminRows: [
    {
      permission: 'knowledge.administer',
      picture: wavingHand,
      getLabel: (t) => t('onboarding.title'),
      open: (navigation) => navigation.navigate('OnboardingAdmin'),
    },
  ],
  background: { permission: 'knowledge.read', Component: OnboardingSync },
  offlineEndpoints: ['listOnboardingItems'],
};
