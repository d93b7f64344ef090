import outboxTray from '@iconify-icons/fluent-emoji-flat/outbox-tray';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  List,
  MenuSheet,
  Notice,
  Screen,
  SectionHeader,
  useQueryFallback,
  type IconName,
  type RouteProps,
} from '@/components/common';
import { BatchLabourCard } from '@/components/reports';
import type { BatchEvent } from '@/services/api';
import { usePermission } from '@/store';

import { eventSheets, type EventSheetName } from '../events/eventSheets';
import { BatchLabelSheet } from '../labelSheets';
import { RestrictionNotice } from '../RestrictionNotice';
import { ActionTiles } from './ActionTiles';
import { BatchHeading, BatchSummary } from './BatchSummary';
import { HistoryRow } from './HistoryRow';
import { QuantityChart } from './QuantityChart';
import { RelatedBatches } from './RelatedBatches';
import { isReversible, ReversalSheet } from './ReversalSheet';
import { useBatchDetail } from './useBatchDetail';
import { useDiscussionAction } from './useDiscussionAction';

export function BatchDetailScreen({ route }: RouteProps<{ batchId: string }>) {
  const { batchId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecord = usePermission('crop.record');
  const canManage = usePermission('crop.manage');
  const { batchQuery, historyQuery, isOnServer, ...detail } = useBatchDetail(batchId);
  const [sheetName, setSheetName] = useState<EventSheetName>();
  const discussionAction = useDiscussionAction({ contextType: 'batch', contextId: batchId });
  const [isPrinting, setIsPrinting] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [reversedEvent, setReversedEvent] = useState<BatchEvent>();
  const fallback = useQueryFallback(batchQuery, { skeleton: 'detail' });
  const batch = batchQuery.currentData;
  if (!batch) return <Screen title={t('crop.batch')}>{fallback}</Screen>;

  const canTakePlants = canRecord && batch.quantity > 0;
  const EventSheet = sheetName && eventSheets[sheetName];
  const buildAction = (name: EventSheetName, label: string, icon: IconName) => ({
    label,
    icon,
    onPress: () => setSheetName(name),
  });
  const header = (
    <>
      <BatchHeading batch={batch} />
      <RestrictionNotice locationId={batch.locationId} />
      {detail.failedEntries.map(({ clientId, summary }) => (
        <Notice
          key={clientId}
          tone="danger"
          title={t('outbox.failed')}
          message={summary.title}
          onPress={() => navigation.navigate('RefusedBatchEvent', { clientId })}
        />
      ))}
      <BatchSummary batch={batch} />
      <ActionTiles
        actions={[
          canTakePlants && buildAction('loss', t('crop.loss.title'), 'minus-circle-outline'),
          canRecord && buildAction('adjust', t('crop.count.title'), 'counter'),
          canTakePlants && buildAction('move', t('crop.move.title'), 'swap-horizontal'),
          canTakePlants && buildAction('growth', t('crop.growth.title'), 'sprout-outline'),
          canRecord && buildAction('note', t('crop.note.title'), 'camera-outline'),
          isOnServer && discussionAction,
        ]}
      />
      {isOnServer && <BatchLabourCard batchId={batchId} />}
      <RelatedBatches batch={batch} relatives={detail.relatedBatches} />
      <SectionHeader title={t('crop.detail.history')} />
      <QuantityChart points={detail.quantityPoints} />
    </>
  );

  return (
    <Screen
      title={batch.code}
      isScrollable={false}
      actions={<IconButton label={t('common.more')} icon="dots-horizontal" onPress={() => setIsMenuOpen(true)} />}
    >
      <List
        query={historyQuery}
        skeleton="card"
        items={historyQuery.currentData}
        getKey={({ id }) => id}
        header={header}
        empty={{
          isCompact: true,
          picture: outboxTray,
          title: t('outbox.title'),
          message: t('crop.detail.pendingChild'),
        }}
        renderItem={(event) => (
          <HistoryRow
            event={event}
            isPending={detail.isPending(event.id)}
            hasConnector={event !== historyQuery.currentData?.at(-1)}
            onPress={
              canManage && isReversible(event) && !detail.isPending(event.id)
                ? () => setReversedEvent(event)
                : undefined
            }
          />
        )}
      />
      {EventSheet && <EventSheet batch={batch} onClose={() => setSheetName(undefined)} />}
      {reversedEvent && <ReversalSheet event={reversedEvent} onClose={() => setReversedEvent(undefined)} />}
      {isPrinting && <BatchLabelSheet batches={[batch]} onClose={() => setIsPrinting(false)} />}
      {isMenuOpen && (
        <MenuSheet
          title={batch.code}
          actions={[
            canTakePlants && buildAction('potOn', t('crop.potOn.title'), 'pot-outline'),
            isOnServer && { label: t('crop.printLabel'), icon: 'printer-outline', onPress: () => setIsPrinting(true) },
            canManage &&
              isOnServer && {
                label: t('crop.batchForm.edit'),
                icon: 'pencil-outline',
                onPress: () => navigation.navigate('BatchEdit', { batchId }),
              },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
