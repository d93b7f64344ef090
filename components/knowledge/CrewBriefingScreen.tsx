import safetyVest from '@iconify-icons/fluent-emoji-flat/safety-vest';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack, List, Screen, Tag, Text, useColleagues, type RouteProps } from '@/components/common';

import { ItemCard } from './ItemCard';
import { useKnowledgeItems } from './useKnowledgeItems';
import { useSafetyStatus } from './useSafetyStatus';

/** The safety items on which a supervisor can brief some members. `itemIds` limits them to those that a job needs. */
export function CrewBriefingScreen({ route }: RouteProps<{ memberIds: string[]; itemIds?: string[] }>) {
  const { memberIds, itemIds } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useColleagues();
  const { safetyItems, query } = useKnowledgeItems();
  const { isAcknowledged } = useSafetyStatus();
  const rows = safetyItems
    .filter(({ id }) => itemIds?.includes(id) ?? true)
    .map((item) => ({ item, missingCount: memberIds.filter((memberId) => !isAcknowledged(item, memberId)).length }))
    .sort((left, right) => right.missingCount - left.missingCount);

  return (
    <Screen title={t('knowledge.briefing.title')} isScrollable={false}>
      <List
        query={query}
        items={rows}
        getKey={({ item }) => item.id}
        header={
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
            <AvatarStack names={memberIds.map(getName)} />
            <Text variant="detail" className="min-w-48 flex-1">
              {t('knowledge.briefing.chooseHint')}
            </Text>
          </View>
        }
        empty={{
          picture: safetyVest,
          title: t('knowledge.briefing.emptyTitle'),
          message: t('knowledge.emptyMessage'),
        }}
        renderItem={({ item, missingCount }) => (
          <ItemCard item={item} onPress={() => navigation.navigate('BriefingForm', { itemId: item.id, memberIds })}>
            {missingCount > 0 ? (
              <Tag
                label={t('knowledge.briefing.missing', { missingCount, total: memberIds.length })}
                tone="warning"
                icon="shield-alert"
              />
            ) : (
              <Tag label={t('knowledge.briefing.allBriefed')} tone="success" icon="shield-check" />
            )}
          </ItemCard>
        )}
      />
    </Screen>
  );
}
