import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, Text, useAction, useServices } from '@/components/common';
import { useBuildImportTemplateMutation } from '@/services/api';

import { importKinds, type ImportKind } from './kinds';
import { MAX_FILE_MEGABYTES } from './useImport';

export function FileStep({ kind, onPickFile }: { kind: ImportKind; onPickFile: () => unknown }) {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const [buildTemplate] = useBuildImportTemplateMutation();
  const sharing = useAction(async () => documents.shareFile(await buildTemplate({ kind }).unwrap()));
  return (
    <Screen
      title={t(`transfer.kinds.${kind}`)}
      footer={
        <>
          <Button label={t('transfer.file.choose')} icon="file-upload-outline" onPress={onPickFile} />
          <Button
            label={t('transfer.file.shareTemplate')}
            icon="share-variant-outline"
            variant="outline"
            isLoading={sharing.isRunning}
            onPress={sharing.run}
          />
        </>
      }
    >
      <EmptyState
        picture={importKinds[kind].picture}
        title={t('transfer.file.title')}
        message={t(`transfer.requirements.${kind}`)}
      />
      <Text variant="caption" className="text-center">
        {t('transfer.file.limits', { limitMb: MAX_FILE_MEGABYTES })}
      </Text>
    </Screen>
  );
}
