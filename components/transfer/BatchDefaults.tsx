import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Field, FieldButton, ListRow, SectionHeader, Sheet, TextField, WeekField } from '@/components/common';
import { useListLocationsQuery } from '@/services/api';
import { filterBySearch } from '@/utils/text';

import type { QuestionProps } from './useImport';

const MAX_SUGGESTION_COUNT = 5;

function LocationSheet({ onSelect, onClose }: { onSelect: (nameOrCode: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const locations = useListLocationsQuery().data?.filter((location) => !location.archivedAt) ?? [];
  const suggestions = filterBySearch(locations, text, ({ name, code }) => `${name} ${code}`);
  return (
    <Sheet
      title={t('transfer.fields.location')}
      footer={<Button label={t('common.done')} isDisabled={!text.trim()} onPress={() => onSelect(text.trim())} />}
      onClose={onClose}
    >
      <TextField
        label={t('common.name')}
        hint={t('transfer.defaults.locationHint')}
        maxLength={120}
        value={text}
        onChange={setText}
      />
      <View>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ id, name, code }) => (
          <ListRow key={id} title={name} subtitle={code} onPress={() => onSelect(code)} />
        ))}
      </View>
    </Sheet>
  );
}

/** Asks once for the location and ready week of new batches whose rows have none. */
export function BatchDefaults({ summary, options, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!summary.defaultLocation && !summary.needsReadyWeek) return null;
  const readyWeek = options.clearsReadyWeek ? undefined : (options.defaultReadyWeek ?? summary.defaultReadyWeek);
  return (
    <>
      <SectionHeader title={t('transfer.defaults.title')} />
      {summary.defaultLocation ? (
        <Field label={t('transfer.fields.location')}>
          <FieldButton
            label={t('transfer.fields.location')}
            text={summary.defaultLocation}
            placeholder={t('common.choose')}
            icon="map-marker-outline"
            onPress={() => setIsSheetOpen(true)}
          />
        </Field>
      ) : null}
      {summary.needsReadyWeek && (
        <WeekField
          label={t('transfer.fields.readyWeek')}
          hint={readyWeek ? undefined : t('transfer.defaults.noReadyWeekHint')}
          value={readyWeek}
          onChange={(defaultReadyWeek) => onChange({ defaultReadyWeek, clearsReadyWeek: false })}
          onClear={() => onChange({ defaultReadyWeek: undefined, clearsReadyWeek: true })}
        />
      )}
      {isSheetOpen && (
        <LocationSheet
          onSelect={(defaultLocation) => {
            setIsSheetOpen(false);
            onChange({ defaultLocation });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
