import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  QrCode,
  QueryView,
  RowCard,
  Screen,
  showSuccess,
  Text,
  useAction,
  useAreas,
  useFormat,
  useServices,
  type RouteProps,
} from '@/components/common';
import {
  useGetSitePosterQuery,
  useRotateSiteCodeMutation,
  useUpdateSiteMutation,
  type Site,
  type SitePoster,
} from '@/services/api';
import { useProfile } from '@/store';

import { renderPoster } from './renderPoster';
import { SiteSheet } from './SiteSheet';

function RotationSheet({ siteId, onClose }: { siteId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [rotateSiteCode] = useRotateSiteCodeMutation();
  const [clientId] = useState(randomUUID);
  return (
    <ConfirmSheet
      isDestructive
      title={t('clock.sites.rotateTitle')}
      message={t('clock.sites.rotateMessage')}
      confirmLabel={t('clock.sites.rotate')}
      onConfirm={async () => {
        await rotateSiteCode({ siteId, rotateSiteCodeInput: { clientId } }).unwrap();
        showSuccess(t('clock.sites.rotated'));
      }}
      onClose={onClose}
    />
  );
}

function SiteActions({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [updateSite] = useUpdateSiteMutation();
  const [openSheet, setOpenSheet] = useState<'rotate' | 'archive'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function setArchived(isArchived: boolean) {
    await updateSite({
      siteId: site.id,
      updateSiteInput: { name: site.name, areaId: site.areaId, isArchived },
    }).unwrap();
    showSuccess(isArchived ? t('common.archived') : t('common.saved'));
  }
  const restoring = useAction(() => setArchived(false));

  return (
    <>
      {site.archivedAt ? (
        <Button
          label={t('common.restore')}
          variant="secondary"
          isLoading={restoring.isRunning}
          onPress={restoring.run}
        />
      ) : (
        <RowCard>
          <ListRow
            title={t('clock.sites.rotate')}
            subtitle={
              site.rotatedAt
                ? t('clock.sites.rotatedAt', { time: formatDateTime(site.rotatedAt) })
                : t('clock.sites.rotateHint')
            }
            leading={<IconDisc name="autorenew" tone="warning" />}
            onPress={() => setOpenSheet('rotate')}
          />
          <ListRow
            title={t('common.archive')}
            leading={<IconDisc name="archive-outline" tone="neutral" />}
            onPress={() => setOpenSheet('archive')}
          />
        </RowCard>
      )}
      {openSheet === 'rotate' && <RotationSheet siteId={site.id} onClose={closeSheet} />}
      {openSheet === 'archive' && (
        <ConfirmSheet
          isDestructive
          title={t('clock.sites.archiveTitle', { name: site.name })}
          message={t('clock.sites.archiveMessage')}
          confirmLabel={t('common.archive')}
          onConfirm={() => setArchived(true)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function PrintButtons({ poster }: { poster: SitePoster }) {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const { organization } = useProfile();
  const printing = useAction(() => documents.print(renderPoster(poster, organization)));
  const sharing = useAction(() => documents.sharePdf(renderPoster(poster, organization), 'poster.pdf'));
  return (
    <>
      <Button
        label={t('clock.sites.print')}
        icon="printer-outline"
        isLoading={printing.isRunning}
        onPress={printing.run}
      />
      <Button
        label={t('clock.sites.sharePdf')}
        icon="share-variant-outline"
        variant="outline"
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );
}

export function SitePosterScreen({ route }: RouteProps<{ siteId: string }>) {
  const { t } = useTranslation();
  const { getAreaName } = useAreas();
  const query = useGetSitePosterQuery({ siteId: route.params.siteId });
  const [isEditing, setIsEditing] = useState(false);
  const poster = query.currentData;
  return (
    <Screen
      title={t('clock.sites.poster')}
      actions={
        poster && <IconButton label={t('clock.sites.edit')} icon="pencil-outline" onPress={() => setIsEditing(true)} />
      }
      footer={poster && !poster.site.archivedAt && <PrintButtons poster={poster} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton="detail">
        {({ site, code }) => (
          <>
            <Card className="items-center gap-0.5">
              <Text variant="title" className="text-center">
                {site.name}
              </Text>
              <Text variant="detail">{getAreaName(site.areaId)}</Text>
              {!site.archivedAt && <QrCode text={code} size={240} label={t('clock.sites.poster')} />}
            </Card>
            {site.archivedAt && <Notice title={t('common.archived')} message={t('clock.sites.archiveMessage')} />}
            <SiteActions site={site} />
            {isEditing && <SiteSheet site={site} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
