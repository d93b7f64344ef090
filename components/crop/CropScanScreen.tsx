import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, requiredText, ScannerScreen, TextField, useForm, yup } from '@/components/common';
import type { BatchSummary } from '@/services/api';

import { BatchChoiceSheet } from './ScanSheet';
import { useResolveScan } from './useResolveScan';

const schema = yup.object({ code: requiredText(200) });

interface CodeSheetProps {
  /** Resolves to the reason when the code is refused. */
  onSubmit: (code: string) => Promise<string | undefined>;
  onClose: () => void;
}

function CodeSheet({ onSubmit, onClose }: CodeSheetProps) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    initialValues: { code: '' },
    schema,
    onSubmit: async ({ code }) => setRefusal(await onSubmit(code)),
  });
  const field = form.getField('code');
  return (
    <FormSheet
      worksOffline
      title={t('crop.scan.typeCode')}
      submitLabel={t('common.search')}
      form={form}
      onClose={onClose}
    >
      <TextField
        {...field}
        label={t('crop.code')}
        error={field.error ?? refusal}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function CropScanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolveScan = useResolveScan();
  const [isTyping, setIsTyping] = useState(false);
  const [choices, setChoices] = useState<BatchSummary[]>();
  // A new key unlocks the scanner after a choice was dismissed.
  const [attemptNumber, setAttemptNumber] = useState(1);

  function openBatch({ id }: BatchSummary) {
    setChoices(undefined);
    navigation.dispatch(StackActions.replace('BatchDetail', { batchId: id }));
  }

  async function openCode(text: string): Promise<string | undefined> {
    const result = await resolveScan(text);
    if ('refusal' in result) return result.refusal;
    setIsTyping(false);
    if ('location' in result)
      navigation.dispatch(StackActions.replace('LocationDetail', { locationId: result.location.id }));
    else if (result.batches.length === 1) openBatch(result.batches[0]!);
    else setChoices(result.batches);
    return undefined;
  }

  function dismissChoices() {
    setChoices(undefined);
    setAttemptNumber(attemptNumber + 1);
  }

  return (
    <ScannerScreen
      key={attemptNumber}
      title={t('crop.scan.title')}
      instruction={t('crop.scan.instruction')}
      alternative={
        <Button
          label={t('crop.scan.typeCode')}
          icon="keyboard-outline"
          variant="outline"
          onPress={() => setIsTyping(true)}
        />
      }
      onScan={openCode}
    >
      {isTyping && <CodeSheet onSubmit={openCode} onClose={() => setIsTyping(false)} />}
      {choices && <BatchChoiceSheet batches={choices} onChoose={openBatch} onClose={dismissChoices} />}
    </ScannerScreen>
  );
}
