import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateField, List, useAction, useFormat, useServices, useToday } from '@/components/common';
import { useExportStockReportMutation, useGetStockReportQuery } from '@/services/api';

import { RankedRow, TotalCard } from './ReportParts';

export function StockReport() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { documents } = useServices().adapters;
  const today = useToday();
  const [date, setDate] = useState(today);
  const query = useGetStockReportQuery({ date });
  const report = query.currentData;
  const [exportStock] = useExportStockReportMutation();
  const sharing = useAction(async () => documents.shareFile(await exportStock({ date }).unwrap()));
  return (
    <List
      requiresConnection
      query={query}
      items={report?.products}
      separator="line"
      getKey={(product) => product.productId}
      header={
        <>
          <DateField label={t('reports.stockDate')} maximumDate={today} value={date} onChange={setDate} />
          {report && report.quantity > 0 && (
            <TotalCard figure={formatNumber(report.quantity)} caption={t('reports.totals.stock')}>
              <Button
                label={t('reports.shareStock')}
                icon="share-variant-outline"
                variant="outline"
                isLoading={sharing.isRunning}
                onPress={sharing.run}
              />
            </TotalCard>
          )}
        </>
      }
      empty={{ picture: pottedPlant, title: t('reports.empty.stock'), message: t('reports.tryLaterDate') }}
      renderItem={({ label, quantity, batchCount }) => (
        <RankedRow
          label={label}
          detail={t('reports.batchCount', { count: batchCount })}
          figure={formatNumber(quantity)}
          value={quantity}
          largestValue={report?.products[0]?.quantity ?? 0}
        />
      )}
    />
  );
}
