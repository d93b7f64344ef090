import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, OptionSheet, type Option } from '@/components/common';

interface OptionChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter of a list: a chip that shows the chosen option, and opens the choices. */
export function OptionChip<Value extends string>({ label, options, value, onChange }: OptionChipProps<Value>) {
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
