import { useTranslation } from 'react-i18next';

import { SwitchField } from '@/components/common';

import { ChangeSection } from './PreviewLists';
import type { QuestionProps } from './useImport';

/** Lists the forecasts that new batches fall in, and asks whether the batches reduce them. */
export function ForecastChoice({ summary, options, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const { count, items } = summary.reducedForecasts;
  if (count === 0) return null;
  const keepsForecasts = options.forecasts ? options.forecasts === 'keep' : summary.keepsForecasts;
  return (
    <>
      <ChangeSection
        title={keepsForecasts ? t('transfer.preview.keptForecasts') : t('transfer.preview.reducedForecasts')}
        list={{ count, items: keepsForecasts ? items.map((item) => ({ ...item, qty: item.previousQty })) : items }}
      />
      <SwitchField
        label={t('transfer.preview.keepForecasts')}
        hint={t('transfer.preview.keepForecastsHint')}
        value={keepsForecasts}
        onChange={(isOn) => onChange({ forecasts: isOn ? 'keep' : 'reduce' })}
      />
    </>
  );
}
