import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  List,
  MenuSheet,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useAreas,
  useNow,
  type RouteProps,
} from '@/components/common';
import { useListLocationsQuery } from '@/services/api';
import { useFailedEntry, usePermission } from '@/store';
import { joinParts } from '@/utils/text';

import { BatchCard } from './BatchCard';
import { useBatchSearch } from './catalogue/hooks';
import { ActionTiles } from './detail/ActionTiles';
import { PlantCount } from './detail/BatchSummary';
import { useDiscussionAction } from './detail/useDiscussionAction';
import { useLocations } from './directory';
import { BatchLabelSheet, LocationLabelSheet } from './labelSheets';
import { RestrictionNotice } from './RestrictionNotice';
import { entryRestrictionKind, isEntryRestricted } from './restrictions';
import { RestrictionSheet } from './RestrictionSheet';
import { LocationSheet } from './setup/LocationSheet';

export function LocationDetailScreen({ route }: RouteProps<{ locationId: string; failedClientId?: string }>) {
  const { locationId, failedClientId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAreaName } = useAreas();
  const canRecord = usePermission('crop.record');
  const canManage = usePermission('crop.manage');
  const locationsQuery = useListLocationsQuery();
  const location = useLocations().getLocation(locationId);
  const isRestricted = isEntryRestricted(location, useNow());
  const search = useBatchSearch({ locationId });
  const draft = useFailedEntry(entryRestrictionKind, failedClientId)?.payload.entryRestrictionInput;
  const [sheetName, setSheetName] = useState<'restriction' | 'editor' | 'label' | 'batchLabels' | undefined>(
    draft && 'restriction',
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const discussionAction = useDiscussionAction({ contextType: 'location', contextId: locationId });
  const closeSheet = () => setSheetName(undefined);
  if (!location) {
    return (
      <Screen title={t('crop.location')}>
        <QueryView query={{ ...locationsQuery, currentData: undefined }} skeleton="detail">
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const batches = search.currentData ?? [];
  const plantCount = batches.reduce((sum, { quantity }) => sum + quantity, 0);
  const canAddBatch = canManage && !location.archivedAt;
  const addAction = {
    label: t('crop.batchForm.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('BatchForm', { locationId }),
  } as const;
  const header = (
    <>
      <RestrictionNotice locationId={locationId} />
      {search.currentData && (
        <Card className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <PlantCount count={plantCount} />
          <Text variant="label" color="success">
            {t('crop.batchCount', { count: batches.length })}
          </Text>
        </Card>
      )}
      <ActionTiles
        actions={[
          canRecord && {
            label: t(isRestricted ? 'crop.restriction.change' : 'crop.restriction.action'),
            icon: 'hand-back-right-outline',
            onPress: () => setSheetName('restriction'),
          },
          discussionAction,
        ]}
      />
      <SectionHeader title={t('crop.batches')} detail={joinParts(location.code, getAreaName(location.areaId))} />
    </>
  );

  return (
    <Screen
      title={location.name}
      isScrollable={false}
      actions={<IconButton label={t('common.more')} icon="dots-horizontal" onPress={() => setIsMenuOpen(true)} />}
    >
      <List
        query={search}
        items={batches}
        getKey={({ id }) => id}
        header={header}
        empty={{
          isCompact: true,
          picture: pottedPlant,
          title: t('crop.locations.noBatches'),
          action: canAddBatch ? addAction : undefined,
        }}
        renderItem={(batch) => (
          <BatchCard batch={batch} onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })} />
        )}
      />
      {sheetName === 'restriction' && <RestrictionSheet location={location} draft={draft} onClose={closeSheet} />}
      {sheetName === 'editor' && <LocationSheet location={location} onClose={closeSheet} />}
      {sheetName === 'label' && <LocationLabelSheet locations={[location]} onClose={closeSheet} />}
      {sheetName === 'batchLabels' && <BatchLabelSheet batches={batches} onClose={closeSheet} />}
      {isMenuOpen && (
        <MenuSheet
          title={location.name}
          actions={[
            canAddBatch && addAction,
            { label: t('crop.printLabel'), icon: 'printer-outline', onPress: () => setSheetName('label') },
            batches.length > 0 && {
              label: t('crop.printBatchLabels'),
              icon: 'label-multiple-outline',
              onPress: () => setSheetName('batchLabels'),
            },
            canManage &&
              batches.length > 0 && {
                label: t('crop.createReviewList'),
                icon: 'clipboard-check-outline',
                onPress: () => navigation.navigate('ReviewListForm', { locationId }),
              },
            canManage && {
              label: t('crop.locations.edit'),
              icon: 'pencil-outline',
              onPress: () => setSheetName('editor'),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
