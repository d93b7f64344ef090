import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, ChipRow, DateField, Sheet, useFormat, useToday } from '@/components/common';
import { addDays } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import type { BatchFilter } from './catalogue/search';
import { useCropTerms, useLocations, useProducts } from './directory';
import { toLocationOption, toProductOption } from './fields';
import { OptionChip } from './OptionChip';

const RECENT_WEEK_COUNTS = [2, 4, 12];

interface FilterProps {
  filter: BatchFilter;
  onChange: (changes: BatchFilter) => void;
}

function SownChip({ filter: { sownFrom, sownTo }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isSet = Boolean(sownFrom ?? sownTo);
  const label = joinParts(
    t('crop.sown'),
    sownFrom && `${t('common.from')} ${formatDate(sownFrom)}`,
    sownTo && `${t('common.to')} ${formatDate(sownTo)}`,
  );
  return (
    <>
      <Chip label={label} isSelected={isSet} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('crop.sown')}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          <View className="flex-row flex-wrap gap-2">
            {RECENT_WEEK_COUNTS.map((count) => (
              <Chip
                key={count}
                label={t('crop.filters.recentWeeks', { count })}
                isSelected={sownFrom === addDays(today, -7 * count) && !sownTo}
                onPress={() => onChange({ sownFrom: addDays(today, -7 * count), sownTo: undefined })}
              />
            ))}
          </View>
          <DateField
            label={t('common.from')}
            value={sownFrom}
            maximumDate={sownTo}
            onChange={(date) => onChange({ sownFrom: date })}
            onClear={() => onChange({ sownFrom: undefined })}
          />
          <DateField
            label={t('common.to')}
            value={sownTo}
            minimumDate={sownFrom}
            onChange={(date) => onChange({ sownTo: date })}
            onClear={() => onChange({ sownTo: undefined })}
          />
        </Sheet>
      )}
    </>
  );
}

interface FilterChipsProps extends FilterProps {
  showsEmpty: boolean;
  onShowEmpty: (showsEmpty: boolean) => void;
}

export function FilterChips({ filter, onChange, showsEmpty, onShowEmpty }: FilterChipsProps) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const { products, activeProducts } = useProducts();
  const { locations, activeLocations } = useLocations();
  return (
    <ChipRow>
      <OptionChip
        label={t('crop.product')}
        options={(showsEmpty ? products : activeProducts).map(toProductOption)}
        value={filter.productId}
        onChange={(productId) => onChange({ productId })}
      />
      <OptionChip
        label={t('crop.stage')}
        options={useCropTerms().activeStages.map(({ id, name }) => ({ value: id, label: pickText(name) }))}
        value={filter.stage}
        onChange={(stage) => onChange({ stage })}
      />
      <OptionChip
        label={t('crop.location')}
        options={(showsEmpty ? locations : activeLocations).map(toLocationOption)}
        value={filter.locationId}
        onChange={(locationId) => onChange({ locationId })}
      />
      <SownChip filter={filter} onChange={onChange} />
      <Chip
        role="checkbox"
        label={t('crop.filters.empty')}
        isSelected={showsEmpty}
        onPress={() => onShowEmpty(!showsEmpty)}
      />
    </ChipRow>
  );
}
