import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  LabeledValue,
  Notice,
  ReasonSheet,
  Sheet,
  showSuccess,
  useColleagues,
  useFormat,
} from '@/components/common';
import { describeCrop, useActivityTypes } from '@/components/planner';
import { useVoidActivityEntryMutation, type ActivityEntryDetail } from '@/services/api';
import { usePermission } from '@/store';
import { joinParts } from '@/utils/text';

/** The details of a stored entry, and the way to void it. */
export function EntrySheet({ entry, onClose }: { entry: ActivityEntryDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { getName } = useColleagues();
  const { getTypeName, formatQty } = useActivityTypes();
  const [voidEntry] = useVoidActivityEntryMutation();
  const [voiding, setVoiding] = useState<{ includesCrew: boolean }>();
  const isShared = entry.crewSize > 1;
  const canVoidCrew = usePermission('planning.manage') && isShared;
  const quantity = formatQty(entry.activityTypeId, entry.qty);
  const details = [
    { label: t('activity.entry.time'), value: `${formatTime(entry.start)}–${formatTime(entry.end)}` },
    { label: isShared ? t('activity.entry.share', { count: entry.crewSize }) : t('common.quantity'), value: quantity },
    {
      label: entry.batchCode ? t('planner.batch') : t('planner.location'),
      value: joinParts(entry.batchCode, describeCrop(entry)),
    },
    { label: t('common.note'), value: entry.note },
    { label: t('activity.entry.enteredBy'), value: entry.enteredBy === entry.memberId ? '' : getName(entry.enteredBy) },
  ];

  async function submitVoid(reason: string) {
    await voidEntry({ entryId: entry.id, voidActivityEntryInput: { reason, ...voiding } }).unwrap();
    onClose();
    showSuccess(t('activity.void.done'));
  }

  const voidButtons = !entry.voidedAt && (
    <>
      <Button label={t('activity.void.action')} variant="danger" onPress={() => setVoiding({ includesCrew: false })} />
      {canVoidCrew && (
        <Button label={t('activity.void.crew')} variant="outline" onPress={() => setVoiding({ includesCrew: true })} />
      )}
    </>
  );
  return (
    <Sheet
      title={getTypeName(entry.activityTypeId)}
      subtitle={joinParts(getName(entry.memberId), formatDate(entry.date, 'weekdayLong'))}
      footer={voidButtons}
      onClose={onClose}
    >
      {entry.voidedAt && (
        <Notice
          tone="neutral"
          title={t('activity.void.byName', { name: getName(entry.voidedBy) })}
          message={entry.voidReason ?? ''}
        />
      )}
      {entry.isSafetyOutdated && <Notice icon="shield-alert" message={t('activity.entry.outdatedSafetyHint')} />}
      {entry.isSafetyMissing && <Notice icon="shield-alert" message={t('activity.entry.missingSafetyHint')} />}
      {details.map((detail) => detail.value !== '' && <LabeledValue key={detail.label} {...detail} />)}
      {voiding && (
        <ReasonSheet
          title={voiding.includesCrew ? t('activity.void.crew') : t('activity.void.action')}
          subtitle={t('activity.void.hint')}
          submitLabel={t('activity.void.action')}
          onSubmit={submitVoid}
          onClose={() => setVoiding(undefined)}
        />
      )}
    </Sheet>
  );
}
