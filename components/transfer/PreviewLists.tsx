import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, RowCard, SectionHeader, Sheet, Text, useFormat } from '@/components/common';
import { translateProblem } from '@/i18n';
import type { ImportChange, ImportChangeList, ImportSummary } from '@/services/api';
import { joinParts } from '@/utils/text';

const INLINE_ROW_COUNT = 3;

/** Shows the first rows, and the others in a sheet. The server lists fewer rows than `count` for a long file. */
function PreviewSection({ title, count, rows }: { title: string; count: number; rows: ReactElement[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (count === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={formatNumber(count)} />
      <RowCard>
        {rows.slice(0, INLINE_ROW_COUNT)}
        {count > INLINE_ROW_COUNT && (
          <Button label={t('transfer.preview.showMore')} variant="text" onPress={() => setIsOpen(true)} />
        )}
      </RowCard>
      {isOpen && (
        <Sheet
          title={title}
          subtitle={
            count > rows.length ? t('transfer.preview.firstOf', { shown: rows.length, total: count }) : undefined
          }
          footer={<Button label={t('common.done')} variant="outline" onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          <RowCard>{rows}</RowCard>
        </Sheet>
      )}
    </>
  );
}

function ChangeRow({ label, detail, week, qty, previousQty }: ImportChange) {
  const { formatNumber, formatWeek } = useFormat();
  const quantities = [...new Set([previousQty, qty])].filter((value) => value !== undefined);
  return (
    <ListRow
      title={label}
      subtitle={joinParts(detail, week && formatWeek(week))}
      trailing={
        <Text variant="label" isTabular>
          {quantities.map((value) => formatNumber(value)).join(' → ')}
        </Text>
      }
    />
  );
}

export function ChangeSection({ title, list }: { title: string; list: ImportChangeList }) {
  const rows = list.items.map((change, index) => <ChangeRow key={index} {...change} />);
  return <PreviewSection title={title} count={list.count} rows={rows} />;
}

export function RefusalSection({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const rows = summary.refusals.map(({ row, column, value, problem }) => (
    <View key={row} accessible className="py-2.5">
      <Text variant="heading">{joinParts(t('transfer.preview.row', { row }), column, value && `“${value}”`)}</Text>
      <Text variant="detail" color="danger">
        {translateProblem(problem)}
      </Text>
    </View>
  ));
  return <PreviewSection title={t('transfer.preview.refused')} count={summary.refusedCount} rows={rows} />;
}
