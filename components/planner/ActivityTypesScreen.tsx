import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArtDisc, getPicture, IconButton, List, ListRow, Screen, Tag, useFormat } from '@/components/common';
import { useKnowledgeItems } from '@/components/knowledge';
import { useListActivityTypesQuery } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useActivityTypes } from './useActivityTypes';

export function ActivityTypesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const query = useListActivityTypesQuery();
  const { activityTypes } = useActivityTypes();
  const { safetyItems } = useKnowledgeItems();
  const addType = {
    label: t('planner.types.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ActivityTypeForm', {}),
  } as const;
  return (
    <Screen title={t('planner.types.title')} actions={<IconButton {...addType} />} isScrollable={false}>
      <List
        query={query}
        items={activityTypes}
        getKey={({ id }) => id}
        separator="line"
        empty={{ picture: getPicture(undefined), title: t('planner.types.emptyTitle'), action: addType }}
        renderItem={(activityType) => {
          const count = safetyItems.filter(({ id }) => activityType.safetyItemIds.includes(id)).length;
          return (
            <ListRow
              title={pickText(activityType.name)}
              subtitle={joinParts(
                pickText(activityType.unit) || t('planner.types.notCounted'),
                count > 0 && t('planner.types.safetyCount', { count }),
              )}
              leading={<ArtDisc picture={getPicture(activityType.iconName)} />}
              trailing={activityType.archivedAt && <Tag label={t('common.archived')} />}
              onPress={() => navigation.navigate('ActivityTypeForm', { activityType })}
            />
          );
        }}
      />
    </Screen>
  );
}
