import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen, showSuccess, Text, useAction, type RouteProps } from '@/components/common';
import { AcknowledgementFooter, Article, ItemView } from '@/components/knowledge';
import { useCompleteOnboardingItemMutation } from '@/services/api';
import { useIsOnline } from '@/store';

import { useOnboarding, type OnboardingStep } from './useOnboarding';

function StepFooter({ step }: { step: OnboardingStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [completeStep] = useCompleteOnboardingItemMutation();
  const completion = useAction(async () => {
    await completeStep({ itemId: step.id }).unwrap();
    showSuccess(t('onboarding.markedAsRead'));
    navigation.goBack();
  });

  if (step.item.isSafety) return <AcknowledgementFooter item={step.item} onAcknowledged={() => navigation.goBack()} />;
  if (step.isDone) return <Notice tone="success" icon="check-circle" message={t('onboarding.markedAsRead')} />;
  return (
    <>
      {!isOnline && (
        <Text variant="caption" className="text-center">
          {t('common.needsConnection')}
        </Text>
      )}
      <Button
        label={t('onboarding.markAsRead')}
        icon="check"
        isDisabled={!isOnline}
        isLoading={completion.isRunning}
        onPress={completion.run}
      />
    </>
  );
}

export function OnboardingStepScreen({ route }: RouteProps<{ stepId: string; itemId: string }>) {
  const { t } = useTranslation();
  const { steps } = useOnboarding();
  const index = steps.findIndex(({ id }) => id === route.params.stepId);
  const step = steps[index];
  return (
    <Screen
      title={step ? t('onboarding.step', { number: index + 1, total: steps.length }) : t('onboarding.title')}
      footer={step && <StepFooter step={step} />}
    >
      <ItemView itemId={route.params.itemId}>{(item) => <Article item={item} />}</ItemView>
    </Screen>
  );
}
