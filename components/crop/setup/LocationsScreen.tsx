import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, List, Screen, SearchField } from '@/components/common';
import { useListLocationsQuery } from '@/services/api';
import { usePermission } from '@/store';
import { filterBySearch } from '@/utils/text';

import { useLocations } from '../directory';
import { LocationLabelSheet } from '../labelSheets';
import { LocationRow } from '../LocationRow';
import { LocationSheet } from './LocationSheet';

export function LocationsScreen() {
  const { t } = useTranslation();
  const canManage = usePermission('crop.manage');
  const query = useListLocationsQuery();
  const [search, setSearch] = useState('');
  const [sheetName, setSheetName] = useState<'editor' | 'labels'>();
  const closeSheet = () => setSheetName(undefined);
  const locations = filterBySearch(useLocations().locations, search, ({ name, code }) => `${name} ${code}`);
  const activeLocations = locations.filter(({ archivedAt }) => !archivedAt);
  const addAction = { label: t('crop.locations.add'), icon: 'plus', onPress: () => setSheetName('editor') } as const;
  return (
    <Screen
      title={t('crop.locations.title')}
      actions={canManage && <IconButton {...addAction} />}
      isScrollable={false}
      footer={
        activeLocations.length > 0 && (
          <Button
            label={t('crop.locations.print')}
            icon="printer-outline"
            variant="outline"
            onPress={() => setSheetName('labels')}
          />
        )
      }
    >
      <SearchField placeholder={t('common.search')} onSearch={setSearch} />
      <List
        query={query}
        items={locations}
        separator="line"
        getKey={({ id }) => id}
        empty={
          search
            ? { picture: magnifyingGlass, title: t('common.noMatches') }
            : {
                picture: roundPushpin,
                title: t('crop.locations.empty'),
                message: t('crop.locations.emptyHint'),
                action: canManage ? addAction : undefined,
              }
        }
        renderItem={(location) => <LocationRow location={location} />}
      />
      {sheetName === 'editor' && <LocationSheet onClose={closeSheet} />}
      {sheetName === 'labels' && <LocationLabelSheet locations={activeLocations} onClose={closeSheet} />}
    </Screen>
  );
}
