import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showSuccess, useAction, useServices, useSocketEvent } from '@/components/common';
import { usePreviewImportMutation, useRunImportMutation, type ImportSummary } from '@/services/api';
import type { PickedDocument } from '@/services/device/adapters';

import type { ImportKind } from './kinds';
import { buildUpload, type ImportOptions } from './uploads';

export const MAX_FILE_MEGABYTES = 10;

/** A picked file, the user's answers, and the server's latest reading of both. */
export interface ImportDraft {
  file: PickedDocument;
  options: ImportOptions;
  /** Stays while the next one loads or fails, so that the answers remain editable. */
  summary?: ImportSummary;
  error?: unknown;
  isLoading: boolean;
}

export type ChangeOptions = (changes: Partial<ImportOptions>) => void;

/** The props of a part of the preview that shows the server's proposal and lets the user change it. */
export interface QuestionProps {
  summary: ImportSummary;
  options: ImportOptions;
  onChange: ChangeOptions;
}

export function useImport(kind: ImportKind) {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const [previewImport] = usePreviewImportMutation();
  const [runImport] = useRunImportMutation();
  const [draft, setDraft] = useState<ImportDraft>();
  const [result, setResult] = useState<ImportSummary>();
  const [percent, setPercent] = useState(0);
  const latestRequestNumber = useRef(0);
  useSocketEvent<{ percent: number }>('import:progress', (progress) =>
    setPercent((previous) => Math.max(previous, progress.percent)),
  );

  async function loadPreview(file: PickedDocument, options: ImportOptions, summary?: ImportSummary) {
    const requestNumber = ++latestRequestNumber.current;
    setDraft({ file, options, summary, isLoading: true });
    const { data, error } = await previewImport(buildUpload(file, options));
    if (requestNumber !== latestRequestNumber.current) return;
    setDraft({ file, options, summary: data ?? summary, error, isLoading: false });
  }

  const picking = useAction(async () => {
    const file = await documents.pick();
    if (!file) return;
    if (file.byteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
      showError(t('common.errors.body_too_large', { limitMb: MAX_FILE_MEGABYTES }));
      return;
    }
    void loadPreview(file, { kind });
  });

  const changeOptions: ChangeOptions = (changes) => {
    if (draft) void loadPreview(draft.file, { ...draft.options, ...changes }, draft.summary);
  };

  const importing = useAction(
    async (skipsRefusedRows: boolean) => {
      if (!draft) return;
      setPercent(0);
      setResult(await runImport(buildUpload(draft.file, { ...draft.options, skipsRefusedRows })).unwrap());
      showSuccess(t('transfer.result.saved'));
    },
    { showsErrorToast: false },
  );

  return { draft, result, percent, pickFile: picking.run, changeOptions, importing };
}
