import { useTranslation } from 'react-i18next';

import { Columns, LabeledValue, useFormat } from '@/components/common';
import type { Timesheet } from '@/services/api';
import { useProfile } from '@/store';

const NO_VALUE = '–';

export function WeekFigures({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const hasPlanning = useProfile().organization.modules.includes('planning');
  return (
    <Columns>
      {hasPlanning && (
        <LabeledValue
          label={t('hours.planned')}
          value={sheet.plannedMin > 0 ? formatDuration(sheet.plannedMin) : NO_VALUE}
        />
      )}
      <LabeledValue label={t('hours.recorded')} value={formatDuration(sheet.recordedMin)} />
      <LabeledValue
        label={t('hours.approved')}
        value={sheet.approvedMin === undefined ? NO_VALUE : formatDuration(sheet.approvedMin)}
      />
    </Columns>
  );
}
