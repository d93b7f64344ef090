import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { filterBySearch } from '@/utils/text';

import { Button } from '../Button';
import { Divider } from '../Card';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Field, FieldButton, type FieldProps } from './Field';
import { SearchField } from './TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: readonly (Value | undefined)[];
  isMultiple?: boolean;
  footer?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A list of choices, searchable when it is long. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValues,
  isMultiple,
  footer,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const empty = <EmptyState isCompact picture={magnifyingGlass} title={t('common.noMatches')} />;
  const renderOption = ({ value, label, detail, leading }: Option<Value>) => (
    <ListRow
      key={value}
      title={label}
      subtitle={detail}
      leading={leading}
      isChecked={selectedValues.includes(value)}
      isExclusive={!isMultiple}
      onPress={() => onSelect(value)}
    />
  );
  return (
    <Sheet title={title} isScrollable={!isLong} footer={footer} onClose={onClose}>
      {isLong ? (
        <>
          <SearchField placeholder={t('common.search')} onSearch={setSearch} />
          <FlatList
            data={filterBySearch(options, search, (option) => `${option.label} ${option.detail ?? ''}`)}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <View>{options.length > 0 ? options.map(renderOption) : empty}</View>
      )}
    </Sheet>
  );
}

interface SelectProps<Value> {
  options: Option<Value>[];
  placeholder?: string;
  icon?: IconName;
  isLabelHidden?: boolean;
}

type SelectFieldProps<Value> = FieldProps<Value | undefined, Value> & SelectProps<Value> & { onClear?: () => void };

export function SelectField<Value extends string | number>({
  label,
  value,
  onChange,
  onClear,
  options,
  placeholder,
  icon,
  isLabelHidden,
  ...frame
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeAfter = (change: () => void) => {
    setIsOpen(false);
    change();
  };
  const text = options.find((option) => option.value === value)?.label;
  return (
    <Field label={isLabelHidden ? undefined : label} {...frame}>
      <FieldButton
        label={label}
        text={text}
        placeholder={placeholder ?? t('common.choose')}
        icon={icon}
        error={frame.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={[value]}
          footer={
            onClear &&
            value !== undefined && (
              <Button label={t('common.clear')} variant="outline" onPress={() => closeAfter(onClear)} />
            )
          }
          onSelect={(selected) => closeAfter(() => onChange(selected))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function MultiSelectField<Value extends string>({
  label,
  value,
  onChange,
  options,
  placeholder,
  icon,
  isLabelHidden,
  ...frame
}: FieldProps<Value[]> & SelectProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = options.flatMap((option) => (value.includes(option.value) ? option.label : [])).join(', ');
  return (
    <Field label={isLabelHidden ? undefined : label} {...frame}>
      <FieldButton
        label={label}
        text={text}
        placeholder={placeholder ?? t('common.choose')}
        icon={icon}
        error={frame.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={label}
          options={options}
          selectedValues={value}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onSelect={(selected) => onChange(toggleValue(value, selected))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
