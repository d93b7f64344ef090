import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowCard, Sheet, showSuccess, useFormat } from '@/components/common';
import { ProductPicture, useProducts } from '@/components/crop';
import type { AvailabilityWarning } from '@/services/api';

import { Figure } from '../Figure';
import { formatWeekRange, groupConsecutiveWeeks } from '../weeks';

function WarningSheet({ warnings, onClose }: { warnings: AvailabilityWarning[]; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getProductName } = useProducts();
  return (
    <Sheet
      title={t('sales.warning.title')}
      subtitle={t('sales.warning.message')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <RowCard>
        {warnings.map(({ productId, weeks, shortQty }, index) => (
          <ListRow
            key={index}
            title={getProductName(productId)}
            subtitle={groupConsecutiveWeeks(weeks)
              .map((range) => formatWeekRange(range, format))
              .join(', ')}
            leading={<ProductPicture productId={productId} />}
            trailing={<Figure value={-shortQty} color="danger" />}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}

/** Confirms a write. When it made weeks negative, `warningSheet` names them before `onDone` is called. */
export function useSaveOutcome(onDone?: () => void) {
  const [warnings, setWarnings] = useState<AvailabilityWarning[]>([]);

  function reportSaved(saved: { warnings: AvailabilityWarning[] }, message: string) {
    setWarnings(saved.warnings);
    if (saved.warnings.length > 0) return;
    showSuccess(message);
    onDone?.();
  }

  function closeWarning() {
    setWarnings([]);
    onDone?.();
  }

  return {
    reportSaved,
    warningSheet: warnings.length > 0 && <WarningSheet warnings={warnings} onClose={closeWarning} />,
  };
}
