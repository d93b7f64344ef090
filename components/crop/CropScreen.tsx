import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  List,
  MenuSheet,
  RowCard,
  Screen,
  SearchField,
  SectionHeader,
  useIsNarrow,
  type EmptyStateProps,
} from '@/components/common';
import { api, createPagedQuery } from '@/services/api';
import { usePermission } from '@/store';
import { filterBySearch } from '@/utils/text';

import { BatchCard } from './BatchCard';
import { useBatchSearch } from './catalogue/hooks';
import type { BatchFilter } from './catalogue/search';
import { useLocations } from './directory';
import { FilterChips } from './FilterChips';
import { BatchLabelSheet, listStoredBatches } from './labelSheets';
import { LocationRow } from './LocationRow';

const MAX_LOCATION_MATCHES = 3;
const batchPages = createPagedQuery(api.endpoints.searchBatches, ['Batches']);

export function CropScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('crop.manage');
  const canImport = usePermission('organization.administer');
  const canRecord = usePermission('crop.record');
  const isNarrow = useIsNarrow();
  const { activeLocations } = useLocations();
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<BatchFilter>({});
  const [showsEmpty, setShowsEmpty] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPrinting, setIsPrinting] = useState(false);
  const activeSearch = useBatchSearch({ ...filter, q });
  const emptySearch = batchPages.usePages({ ...filter, q, status: 'empty' }, { skip: !showsEmpty });
  const search = showsEmpty ? emptySearch : activeSearch;
  const batches = search.currentData;
  const activeBatches = activeSearch.currentData;

  const hasActiveBatches = !showsEmpty && Boolean(batches?.length);
  const hasFilter = showsEmpty || Object.values(filter).some(Boolean);
  const isFiltered = hasFilter || q.trim() !== '';
  const locationMatches = q.trim() ? filterBySearch(activeLocations, q, ({ name, code }) => `${name} ${code}`) : [];
  const addAction = {
    label: t('crop.batchForm.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('BatchForm', {}),
  } as const;
  const clearAction = {
    label: t('crop.filters.clear'),
    onPress() {
      setFilter({});
      setShowsEmpty(false);
    },
  };
  const empty: EmptyStateProps = isFiltered
    ? {
        picture: magnifyingGlass,
        title: t('crop.noMatches'),
        message: t('crop.noMatchesHint'),
        action: hasFilter ? clearAction : undefined,
      }
    : {
        picture: seedling,
        title: t('crop.noBatches'),
        message: t(canManage ? 'crop.noBatchesHint' : 'crop.noBatchesWorkerHint'),
        action: canManage ? addAction : undefined,
      };
  const countTitle = batches && !showsEmpty ? t('crop.batchCount', { count: batches.length }) : t('crop.batches');

  return (
    <Screen
      title={t('crop.title')}
      isScrollable={false}
      actions={
        <>
          {canRecord && (
            <IconButton
              label={t('crop.reviewLists')}
              icon="clipboard-check-outline"
              onPress={() => navigation.navigate('ReviewLists')}
            />
          )}
          {canManage && <IconButton {...addAction} />}
        </>
      }
    >
      <View className="flex-row gap-2.5">
        <SearchField
          placeholder={t(isNarrow ? 'common.search' : 'crop.searchPlaceholder')}
          className="flex-1"
          onSearch={setQ}
        />
        <IconButton
          isDark
          label={t('crop.scan.title')}
          icon="qrcode-scan"
          size={52}
          onPress={() => navigation.navigate('CropScan')}
        />
      </View>
      <FilterChips
        {...{ filter, showsEmpty }}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
        onShowEmpty={setShowsEmpty}
      />
      <List
        query={search}
        requiresConnection={showsEmpty}
        items={batches}
        getKey={({ id }) => id}
        empty={empty}
        header={
          <>
            {locationMatches.length > 0 && (
              <RowCard>
                {locationMatches.slice(0, MAX_LOCATION_MATCHES).map((location) => (
                  <LocationRow key={location.id} location={location} />
                ))}
              </RowCard>
            )}
            <View className="-mb-1.5 flex-row items-center gap-3">
              <View className="flex-1">
                <SectionHeader title={countTitle} />
              </View>
              <IconButton label={t('common.more')} icon="dots-horizontal" onPress={() => setIsMenuOpen(true)} />
            </View>
          </>
        }
        footer={
          canImport &&
          !isFiltered &&
          batches?.length === 0 && (
            <Button
              label={t('admin.members.import')}
              variant="outline"
              className="self-center"
              onPress={() => navigation.navigate('ImportFile', { kind: 'batches' })}
            />
          )
        }
        renderItem={(batch) => (
          <BatchCard batch={batch} onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })} />
        )}
      />
      {isPrinting && <BatchLabelSheet batches={activeBatches} onClose={() => setIsPrinting(false)} />}
      {isMenuOpen && (
        <MenuSheet
          title={countTitle}
          actions={[
            hasActiveBatches && {
              label: t('crop.printBatchLabels'),
              icon: 'printer-outline',
              onPress: () => setIsPrinting(true),
            },
            hasActiveBatches &&
              canManage && {
                label: t('crop.createReviewList'),
                icon: 'clipboard-check-outline',
                onPress: () =>
                  navigation.navigate('ReviewListForm', {
                    batchIds: listStoredBatches(activeBatches).map(({ id }) => id),
                  }),
              },
            {
              label: t('crop.locations.title'),
              icon: 'map-marker-outline',
              onPress: () => navigation.navigate('Locations'),
            },
            { label: t('crop.products.title'), icon: 'flower-outline', onPress: () => navigation.navigate('Products') },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
