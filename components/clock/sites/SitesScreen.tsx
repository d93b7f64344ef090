import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconDisc, List, ListRow, Screen, Tag, Text, useAreas } from '@/components/common';
import { useListSitesQuery, type Site } from '@/services/api';

import { SiteSheet } from './SiteSheet';

export function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAreaName } = useAreas();
  const query = useListSitesQuery();
  const [isAdding, setIsAdding] = useState(false);
  const sites = query.currentData ?? [];
  const addAction = { label: t('clock.sites.add'), icon: 'plus' as const, onPress: () => setIsAdding(true) };
  const openSite = ({ id }: Site) => navigation.navigate('SitePoster', { siteId: id });

  return (
    <Screen title={t('clock.sites.title')} isScrollable={false} actions={<IconButton {...addAction} />}>
      <List
        query={query}
        items={[...sites.filter((site) => !site.archivedAt), ...sites.filter((site) => site.archivedAt)]}
        getKey={(site) => site.id}
        separator="line"
        header={sites.length > 0 && <Text variant="detail">{t('clock.sites.description')}</Text>}
        empty={{
          picture: roundPushpin,
          title: t('clock.sites.emptyTitle'),
          message: t('clock.sites.description'),
          action: addAction,
        }}
        renderItem={(site) => (
          <ListRow
            title={site.name}
            subtitle={getAreaName(site.areaId)}
            leading={<IconDisc name="qrcode" tone={site.archivedAt ? 'neutral' : 'success'} />}
            trailing={site.archivedAt ? <Tag label={t('common.archived')} /> : undefined}
            onPress={() => openSite(site)}
          />
        )}
      />
      {isAdding && <SiteSheet onSaved={openSite} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
