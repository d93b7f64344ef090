import { IconDisc, ListRow, SectionHeader, useFormat, type IconName, type Tone } from '@/components/common';
import { t } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import type { Commitment, CommitmentChange } from '@/services/api';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';

const EDIT_APPEARANCE = { name: 'pencil-outline', tone: 'info' } as const;
const appearances: Partial<Record<CommitmentChange['kind'], { name: IconName; tone: Tone }>> = {
  create: { name: 'plus', tone: 'success' },
  cancel: { name: 'close', tone: 'danger' },
  assign: { name: 'link-variant', tone: 'success' },
  release: { name: 'link-variant-off', tone: 'warning' },
  transfer: { name: 'swap-horizontal', tone: 'info' },
  shortage: { name: 'alert-outline', tone: 'danger' },
  dispatch: { name: 'truck-outline', tone: 'success' },
  reversal: { name: 'undo', tone: 'warning' },
};

export function describeCause({ cause, batchCode }: CommitmentChange): string {
  return cause ? t(`sales.causes.${cause}`, { batchCode }) : '';
}

function describeChange(change: CommitmentChange, format: Formatter): string {
  const formatType = (type: string) => t(`sales.types.${type as Commitment['type']}`);
  const formatEdit = (formatValue: (value: string) => string) =>
    `${formatValue(change.previousValue)} → ${formatValue(change.value)}`;
  switch (change.kind) {
    case 'create':
      return joinParts(formatType(change.value), format.formatNumber(change.qty));
    case 'quantity':
      return `${t('common.quantity')} ${formatEdit((value) => format.formatNumber(Number(value)))}`;
    case 'week':
      return formatEdit(format.formatWeek);
    case 'type':
      return formatEdit(formatType);
    case 'customer':
      return formatEdit(String);
    case 'reference':
      return `${t('sales.reference')} ${formatEdit((value) => value || '–')}`;
    case 'cancel':
      return t('sales.statuses.cancelled');
    case 'shortage':
      return joinParts(t('sales.shortage.title', { qty: change.qty }), describeCause(change));
    default:
      return t(`sales.history.${change.kind}`, { qty: change.qty, batchCode: change.batchCode });
  }
}

export function CommitmentHistory({ changes }: { changes: CommitmentChange[] }) {
  const format = useFormat();
  return (
    <>
      <SectionHeader title={t('sales.history.title')} />
      <ChunkedRows
        items={changes}
        renderItem={(change) => (
          <ListRow
            key={change.id}
            title={describeChange(change, format)}
            subtitle={joinParts(change.reason, change.memberName, format.formatDateTime(change.at))}
            leading={<IconDisc size={36} {...(appearances[change.kind] ?? EDIT_APPEARANCE)} />}
          />
        )}
      />
    </>
  );
}
