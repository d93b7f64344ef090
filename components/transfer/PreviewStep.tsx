import inboxTray from '@iconify-icons/fluent-emoji-flat/inbox-tray';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Notice, ProgressBar, Screen, SwitchField, Text } from '@/components/common';
import { translateError } from '@/i18n';
import type { ImportSummary } from '@/services/api';
import { useIsOnline } from '@/store';

import { AmbiguityFields } from './AmbiguityFields';
import { BatchDefaults } from './BatchDefaults';
import { ForecastChoice } from './ForecastChoice';
import { ImportTotals } from './ImportTotals';
import { ChangeSection, RefusalSection } from './PreviewLists';
import type { ChangeOptions, ImportDraft } from './useImport';

interface PreviewStepProps {
  draft: ImportDraft;
  summary: ImportSummary;
  /** Present while the import runs. */
  percent?: number;
  errorMessage?: string;
  onChange: ChangeOptions;
  onImport: (skipsRefusedRows: boolean) => unknown;
}

function ImportProgress({ percent }: { percent: number }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('transfer.import')}>
      <View className="grow justify-center gap-3 pb-20">
        <EmptyState
          isCompact
          picture={inboxTray}
          title={percent === 0 ? t('transfer.reading') : t('transfer.importing')}
          message={t('transfer.allOrNothing')}
        />
        <ProgressBar value={percent} total={100} />
        <Text variant="title" isTabular aria-live="polite" className="text-center">{`${percent}%`}</Text>
      </View>
    </Screen>
  );
}

export function PreviewStep({ draft, summary, percent, errorMessage, onChange, onImport }: PreviewStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [skipsRefusedRows, setSkipsRefusedRows] = useState(false);
  if (percent !== undefined) return <ImportProgress percent={percent} />;

  const { options, error, isLoading } = draft;
  const { created, changed, newProducts, newLocations, newAreas, newStages, refusedCount } = summary;
  const hasChanges = [created, changed, newProducts, newLocations].some((list) => list.count > 0);
  const ignoredHeaders = summary.columns.flatMap(({ header, field }) => (field === 'ignored' && header ? header : []));
  const footer = error ? (
    <>
      <Notice tone="danger" message={translateError(error)} />
      <Button label={t('common.retry')} icon="refresh" onPress={() => onChange({})} />
    </>
  ) : (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {hasChanges && refusedCount > 0 && (
        <SwitchField
          label={t('transfer.preview.skipRefused')}
          value={skipsRefusedRows}
          onChange={setSkipsRefusedRows}
        />
      )}
      <Button
        label={hasChanges ? t('transfer.preview.run') : t('transfer.preview.nothing')}
        isLoading={isLoading}
        isDisabled={!isOnline || !hasChanges || (refusedCount > 0 && !skipsRefusedRows)}
        onPress={() => onImport(skipsRefusedRows)}
      />
    </>
  );
  return (
    <Screen title={t('transfer.preview.title')} footer={footer}>
      <ImportTotals summary={summary} />
      <RefusalSection summary={summary} />
      <AmbiguityFields summary={summary} options={options} onChange={onChange} />
      <BatchDefaults summary={summary} options={options} onChange={onChange} />
      <ForecastChoice summary={summary} options={options} onChange={onChange} />
      <ChangeSection title={t('transfer.preview.changed')} list={changed} />
      <ChangeSection title={t('transfer.preview.created')} list={created} />
      <ChangeSection title={t('transfer.preview.newProducts')} list={newProducts} />
      <ChangeSection title={t('transfer.preview.newLocations')} list={newLocations} />
      <ChangeSection title={t('transfer.preview.newAreas')} list={newAreas} />
      <ChangeSection title={t('transfer.preview.newStages')} list={newStages} />
      {ignoredHeaders.length > 0 && (
        <Notice tone="info" title={t('transfer.preview.ignoredColumns')} message={ignoredHeaders.join(', ')} />
      )}
    </Screen>
  );
}
