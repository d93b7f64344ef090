import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '@/components/common';
import { usePermission } from '@/store';

import { OutputReport } from './OutputReport';
import { usePeriod } from './PeriodChips';
import { StockChangeReport } from './StockChangeReport';
import { StockReport } from './StockReport';

type ReportName = 'loss' | 'adjust' | 'stock' | 'output';

export function ReportsScreen() {
  const { t } = useTranslation();
  const cropReports: ReportName[] = usePermission('crop.manage') ? ['loss', 'adjust', 'stock'] : [];
  const labourReports: ReportName[] = usePermission('planning.manage') ? ['output'] : [];
  const names = [...cropReports, ...labourReports];
  const [name, setName] = useState(names[0] ?? 'output');
  const periodState = usePeriod();
  return (
    <Screen title={t('reports.title')} isScrollable={false}>
      {names.length > 1 && (
        <SegmentedControl
          value={name}
          onChange={setName}
          options={names.map((value) => ({ value, label: t(`reports.names.${value}`) }))}
        />
      )}
      {(name === 'loss' || name === 'adjust') && <StockChangeReport kind={name} {...periodState} />}
      {name === 'stock' && <StockReport />}
      {name === 'output' && <OutputReport {...periodState} />}
    </Screen>
  );
}
