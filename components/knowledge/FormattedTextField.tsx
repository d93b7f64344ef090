import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, TranslatedTextField, useFormat, type FieldProps } from '@/components/common';
import type { TranslatedText } from '@/i18n';

import { FormattedText } from './FormattedText';

/** Edits the source of a FormattedText in each language, with a preview. */
export function FormattedTextField(field: FieldProps<TranslatedText>) {
  const { t } = useTranslation();
  const source = useFormat().pickText(field.value);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <View className="gap-2">
      <TranslatedTextField multiline hint={t('knowledge.editor.formatHint')} {...field} />
      {source !== '' && (
        <Button
          label={t('knowledge.editor.preview')}
          icon="eye-outline"
          variant="outline"
          onPress={() => setIsPreviewOpen(true)}
        />
      )}
      {isPreviewOpen && (
        <Sheet title={t('knowledge.editor.preview')} onClose={() => setIsPreviewOpen(false)}>
          <FormattedText source={source} />
        </Sheet>
      )}
    </View>
  );
}
