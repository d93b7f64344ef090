import pageFacingUp from '@iconify-icons/fluent-emoji-flat/page-facing-up';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipField,
  EmptyState,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  RowCard,
  Screen,
  SelectField,
  Skeleton,
} from '@/components/common';
import { translateError } from '@/i18n';
import { getProblem } from '@/services/api';

import { ColumnList } from './ColumnList';
import { assignField } from './columns';
import type { ChangeOptions, ImportDraft } from './useImport';

const ENCODINGS = ['windows-1252', 'windows-1250', 'windows-1251'] as const;

interface ColumnsStepProps {
  draft: ImportDraft;
  onChange: ChangeOptions;
  onPickFile: () => unknown;
  onConfirm: () => void;
}

export function ColumnsStep({ draft, onChange, onPickFile, onConfirm }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { file, options, summary, error, isLoading } = draft;
  const problem = getProblem(error);
  const needsEncoding = problem?.code === 'transfer.invalid_encoding';
  const canRetry = error !== undefined && (!problem || problem.status >= 500);
  const missingFields = summary?.missingFields.map((field) => t(`transfer.fields.${field}`)).join(', ');

  function renderFooter() {
    if (canRetry) return <Button label={t('common.retry')} icon="refresh" onPress={() => onChange({})} />;
    if (error && !needsEncoding) return <Button label={t('transfer.file.chooseAnother')} onPress={onPickFile} />;
    return (
      <>
        {missingFields ? <Notice message={t('transfer.columns.missing', { fields: missingFields })} /> : null}
        <Button
          label={t('common.continue')}
          isLoading={isLoading}
          isDisabled={!summary || Boolean(error) || Boolean(missingFields)}
          onPress={onConfirm}
        />
      </>
    );
  }

  return (
    <Screen title={t('transfer.columns.title')} footer={renderFooter()}>
      <RowCard>
        <ListRow
          title={file.name}
          subtitle={t(`transfer.kinds.${options.kind}`)}
          leading={<IconDisc name="file-table-outline" />}
          trailing={<IconButton label={t('transfer.file.chooseAnother')} icon="swap-horizontal" onPress={onPickFile} />}
        />
      </RowCard>
      {error !== undefined &&
        (summary || needsEncoding ? (
          <Notice tone={needsEncoding ? 'warning' : 'danger'} message={translateError(error)} />
        ) : (
          <EmptyState
            picture={pageFacingUp}
            title={canRetry ? t('transfer.file.unsent') : t('transfer.file.unreadable')}
            message={translateError(error)}
          />
        ))}
      {(needsEncoding || options.encoding) && (
        <ChipField
          label={t('transfer.columns.encoding')}
          hint={t('transfer.columns.encodingHint')}
          value={options.encoding}
          options={ENCODINGS.map((value) => ({ value, label: t(`transfer.encodings.${value}`) }))}
          onChange={(encoding) => onChange({ encoding, columns: undefined })}
        />
      )}
      {summary && summary.sheetNames.length > 1 && (
        <SelectField
          label={t('transfer.columns.sheet')}
          icon="table"
          value={options.sheet ?? summary.sheetName}
          options={summary.sheetNames.map((name) => ({ value: name, label: name }))}
          onChange={(sheet) => onChange({ sheet, columns: undefined })}
        />
      )}
      {summary && summary.columns.length > 0 && (
        <ColumnList
          columns={summary.columns}
          fields={summary.fields}
          isDisabled={isLoading}
          onAssign={(index, field) => onChange({ columns: assignField(summary.columns, index, field) })}
        />
      )}
      {!summary && isLoading && <Skeleton />}
    </Screen>
  );
}
