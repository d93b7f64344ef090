import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipRow, OptionSheet, useFormat, type Option } from '@/components/common';
import { toProductOption, useProducts } from '@/components/crop';
import { addWeeks, listWeeks } from '@/utils/dates';

import { useCurrentWeek } from '../weeks';
import { CommitmentList, type CommitmentFilter } from './CommitmentList';
import { CustomerSheet } from './CustomerFields';
import { COMMITMENT_TYPES } from './TermsFields';

const STATUSES = ['open', 'fulfilled', 'cancelled'] as const;
const PAST_WEEK_COUNT = 4;
const WEEK_COUNT = 56;

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = (selected?: Value) => {
    setIsOpen(false);
    onChange(selected);
  };
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={[value]}
          footer={value && <Button label={t('common.clear')} variant="outline" onPress={() => selectValue()} />}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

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
        <FilterChip
          label={t('sales.product')}
          options={products.map(toProductOption)}
          value={filter.productId}
          onChange={(productId) => updateFilter({ productId })}
        />
        <FilterChip
          label={t('sales.status')}
          options={STATUSES.map((value) => ({ value, label: t(`sales.statuses.${value}`) }))}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        <FilterChip
          label={t('sales.type')}
          options={COMMITMENT_TYPES.map((value) => ({ value, label: t(`sales.types.${value}`) }))}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
        <FilterChip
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
