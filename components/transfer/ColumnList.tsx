import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, OptionSheet, RowCard, SectionHeader, Tag } from '@/components/common';
import type { ImportColumn } from '@/services/api';

import type { ImportField } from './columns';

interface ColumnListProps {
  columns: ImportColumn[];
  fields: ImportField[];
  isDisabled: boolean;
  onAssign: (index: number, field: ImportField) => void;
}

/** The file's columns, each with an example and the field that it is read as. */
export function ColumnList({ columns, fields, isDisabled, onAssign }: ColumnListProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const formatHeader = (index: number) =>
    columns[index]?.header || t('transfer.columns.unnamed', { number: index + 1 });
  return (
    <>
      <SectionHeader title={t('transfer.columns.inFile')} detail={t('transfer.columns.readAs')} />
      <RowCard>
        {columns.map(({ example, field }, index) => (
          <ListRow
            key={index}
            title={formatHeader(index)}
            subtitle={example}
            trailing={
              <View className="max-w-full flex-row items-center gap-1">
                <View className="shrink">
                  <Tag label={t(`transfer.fields.${field}`)} tone={field === 'ignored' ? 'neutral' : 'success'} />
                </View>
                <Icon name="chevron-down" size={20} color="muted" />
              </View>
            }
            onPress={() => !isDisabled && setOpenIndex(index)}
          />
        ))}
      </RowCard>
      {openIndex !== undefined && (
        <OptionSheet
          title={formatHeader(openIndex)}
          options={fields.map((value) => ({ value, label: t(`transfer.fields.${value}`) }))}
          selectedValues={[columns[openIndex]?.field]}
          onSelect={(field) => {
            setOpenIndex(undefined);
            onAssign(openIndex, field);
          }}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}
