import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, useFormat } from '@/components/common';
import { OptionChip, toProductOption, useProducts } from '@/components/crop';
import { addWeeks, listWeeks } from '@/utils/dates';

import { useCurrentWeek } from '../weeks';
import { CommitmentList, type CommitmentFilter } from './CommitmentList';
import { CustomerSheet } from './CustomerFields';
import { COMMITMENT_TYPES } from './TermsFields';

const STATUSES = ['open', 'fulfilled', 'cancelled'] as const;
const PAST_WEEK_COUNT = 4;
const WEEK_COUNT = 56;

export function CommitmentsView() {
  const { t } = useTranslation();
  const { formatWeek, formatWeekStart } = useFormat();
  const { products } = useProducts();
  const weeks = listWeeks(addWeeks(useCurrentWeek(), -PAST_WEEK_COUNT), WEEK_COUNT);
  const [filter, setFilter] = useState<CommitmentFilter>({});
  const [isChoosingCustomer, setIsChoosingCustomer] = useState(false);
  const updateFilter = (changes: CommitmentFilter) => setFilter({ ...filter, ...changes });

  return (
    <>
      <ChipRow>
        <Chip
          label={filter.customerName ?? t('sales.customer')}
          isSelected={filter.customerName !== undefined}
          trailingIcon={filter.customerName ? 'close' : 'chevron-down'}
          onPress={() =>
            filter.customerName ? updateFilter({ customerName: undefined }) : setIsChoosingCustomer(true)
          }
        />
        <OptionChip
          label={t('sales.product')}
          options={products.map(toProductOption)}
          value={filter.productId}
          onChange={(productId) => updateFilter({ productId })}
        />
        <OptionChip
          label={t('sales.status')}
          options={STATUSES.map((value) => ({ value, label: t(`sales.statuses.${value}`) }))}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        <OptionChip
          label={t('sales.type')}
          options={COMMITMENT_TYPES.map((value) => ({ value, label: t(`sales.types.${value}`) }))}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
        <OptionChip
          label={t('sales.deliveryWeek')}
          options={weeks.map((value) => ({ value, label: formatWeek(value), detail: formatWeekStart(value) }))}
          value={filter.week}
          onChange={(week) => updateFilter({ week })}
        />
      </ChipRow>
      <CommitmentList filter={filter} />
      {isChoosingCustomer && (
        <CustomerSheet
          onSelect={(customerName) => updateFilter({ customerName })}
          onClose={() => setIsChoosingCustomer(false)}
        />
      )}
    </>
  );
}
