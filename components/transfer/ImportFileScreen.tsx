import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { RouteProps } from '@/components/common';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import type { ImportKind } from './kinds';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useImport } from './useImport';

/** The steps of one import. They share a route because the picked file cannot be a route parameter. */
export function ImportFileScreen({ route: { params } }: RouteProps<{ kind: ImportKind }>) {
  const navigation = useNavigation();
  const { draft, result, percent, pickFile, changeOptions, importing } = useImport(params.kind);
  const [isMappingConfirmed, setIsMappingConfirmed] = useState(false);
  const isPreviewOpen = isMappingConfirmed && !result;
  const { isRunning } = importing;

  useEffect(() => {
    if (!isPreviewOpen) return;
    return navigation.addListener('beforeRemove', (event) => {
      if (!['GO_BACK', 'POP'].includes(event.data.action.type)) return;
      event.preventDefault();
      if (!isRunning) setIsMappingConfirmed(false);
    });
  }, [navigation, isPreviewOpen, isRunning]);

  if (result) return <ResultStep kind={params.kind} summary={result} />;
  if (!draft) return <FileStep kind={params.kind} onPickFile={pickFile} />;
  if (isMappingConfirmed && draft.summary) {
    return (
      <PreviewStep
        draft={draft}
        summary={draft.summary}
        percent={isRunning ? percent : undefined}
        errorMessage={importing.errorMessage}
        onChange={changeOptions}
        onImport={importing.run}
      />
    );
  }
  return (
    <ColumnsStep
      draft={draft}
      onChange={changeOptions}
      onPickFile={pickFile}
      onConfirm={() => setIsMappingConfirmed(true)}
    />
  );
}
