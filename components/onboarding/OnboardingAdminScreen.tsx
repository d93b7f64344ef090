import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ArtDisc,
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryView,
  RowCard,
  Screen,
  SectionHeader,
  Tag,
  Text,
  useFormat,
} from '@/components/common';
import { getItemPicture } from '@/components/knowledge';
import { useListStarterProgressQuery, type StarterProgress } from '@/services/api';

import { useOnboarding } from './useOnboarding';

function StarterList({ starters, total }: { starters: StarterProgress[]; total: number }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  if (starters.length === 0) return <Text variant="detail">{t('onboarding.admin.noStarters')}</Text>;
  return (
    <RowCard>
      {starters.map(({ memberId, displayName, startDate, doneCount }) => (
        <ListRow
          key={memberId}
          title={displayName}
          subtitle={t('onboarding.admin.starts', { day: formatDay(startDate) })}
          leading={<Avatar name={displayName} />}
          trailing={
            <Tag
              label={t('onboarding.progress', { doneCount, total })}
              tone={doneCount < total ? 'warning' : 'success'}
            />
          }
        />
      ))}
    </RowCard>
  );
}

export function OnboardingAdminScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const { steps, query } = useOnboarding();
  const startersQuery = useListStarterProgressQuery();
  const editAction = { label: t('onboarding.admin.edit'), onPress: () => navigation.navigate('OnboardingEditor') };

  const renderChecklist = () => (
    <>
      <SectionHeader title={t('onboarding.admin.starters')} />
      <QueryView query={startersQuery} skeleton="card">
        {(starters) => <StarterList starters={starters} total={steps.length} />}
      </QueryView>
      <SectionHeader title={t('onboarding.checklist')} />
      <RowCard>
        {steps.map(({ id, item }) => (
          <ListRow
            key={id}
            title={pickText(item.title)}
            subtitle={item.isSafety ? t('onboarding.readAndAcknowledge') : t('onboarding.read')}
            leading={<ArtDisc picture={getItemPicture(item)} size={40} />}
            onPress={() => navigation.navigate('KnowledgeItem', { itemId: item.id })}
          />
        ))}
      </RowCard>
    </>
  );
  const renderEmptyState = () => (
    <EmptyState
      picture={clipboard}
      title={t('onboarding.admin.emptyTitle')}
      message={t('onboarding.admin.hint')}
      action={editAction}
    />
  );
  return (
    <Screen
      title={t('onboarding.title')}
      footer={steps.length > 0 && <Button {...editAction} icon="pencil-outline" />}
      onRefresh={() => Promise.all([query.refetch(), startersQuery.refetch()])}
    >
      <QueryView query={query}>{steps.length > 0 ? renderChecklist : renderEmptyState}</QueryView>
    </Screen>
  );
}
