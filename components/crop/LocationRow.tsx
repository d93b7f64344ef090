import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, Tag, useAreas, useNow } from '@/components/common';
import type { Location } from '@/services/api';
import { joinParts } from '@/utils/text';

import { isEntryRestricted } from './restrictions';

export function LocationRow({ location }: { location: Location }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAreaName } = useAreas();
  const isRestricted = isEntryRestricted(location, useNow());
  return (
    <ListRow
      title={location.name}
      subtitle={joinParts(isRestricted && t('crop.restriction.tag'), location.code, getAreaName(location.areaId))}
      leading={
        isRestricted ? (
          <IconDisc name="hand-back-right-outline" tone="danger" />
        ) : (
          <IconDisc name="map-marker-outline" />
        )
      }
      trailing={location.archivedAt && <Tag label={t('common.archived')} />}
      onPress={() => navigation.navigate('LocationDetail', { locationId: location.id })}
    />
  );
}
