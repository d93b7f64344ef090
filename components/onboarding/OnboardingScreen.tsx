import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Gradient,
  Icon,
  List,
  Notice,
  ProgressBar,
  Screen,
  SectionHeader,
  Text,
  useFormat,
  useToday,
} from '@/components/common';
import { ItemCard } from '@/components/knowledge';
import { useProfile } from '@/store';
import { countDaysBetween } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { useOnboarding, type OnboardingStep } from './useOnboarding';

function WelcomeCard({ onContinue }: { onContinue?: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { member, organization } = useProfile();
  const dayCount = countDaysBetween(useToday(), member.startDate);
  return (
    <View className="overflow-hidden rounded-3xl bg-primary">
      <Gradient />
      <View className="gap-1 p-5">
        <Text variant="heading" color="white">
          {t('onboarding.welcome', { name: getFirstName(member.displayName) })}
        </Text>
        {dayCount > 0 && (
          <Text variant="figure" color="white">
            {t('onboarding.daysToGo', { count: dayCount })}
          </Text>
        )}
        <Text color="white">
          {dayCount > 0
            ? t('onboarding.firstDay', {
                organization: organization.name,
                date: formatDate(member.startDate, 'weekdayLong'),
              })
            : t('onboarding.introduction', { organization: organization.name })}
        </Text>
        {onContinue && <Button label={t('common.continue')} variant="light" className="mt-3" onPress={onContinue} />}
      </View>
    </View>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps, doneCount, nextStep, query } = useOnboarding();
  const openStep = ({ id, item }: OnboardingStep) =>
    navigation.navigate('OnboardingStep', { stepId: id, itemId: item.id });

  function renderStep(step: OnboardingStep) {
    const task = step.item.isSafety ? t('onboarding.readAndAcknowledge') : t('onboarding.read');
    const checkMark = step.isDone ? (
      <Icon name="check-circle" size={28} color="primary" />
    ) : (
      <Icon name="circle-outline" size={28} color="muted" />
    );
    return (
      <ItemCard item={step.item} trailing={checkMark} onPress={() => openStep(step)}>
        <Text variant="detail" className="flex-1">
          {step.isDone ? t('common.done') : task}
        </Text>
      </ItemCard>
    );
  }

  const progress = steps.length > 0 && (
    <>
      {!nextStep && <Notice tone="success" icon="party-popper" message={t('onboarding.finished')} />}
      <SectionHeader
        title={t('onboarding.checklist')}
        detail={t('onboarding.progress', { doneCount, total: steps.length })}
      />
      <ProgressBar value={doneCount} total={steps.length} />
    </>
  );
  return (
    <Screen title={t('onboarding.title')} isScrollable={false}>
      <List
        query={query}
        items={steps}
        getKey={(step) => step.id}
        renderItem={renderStep}
        empty={{ picture: clipboard, title: t('onboarding.emptyTitle'), message: t('onboarding.emptyMessage') }}
        header={
          <>
            <WelcomeCard onContinue={nextStep && (() => openStep(nextStep))} />
            {progress}
          </>
        }
      />
    </Screen>
  );
}
