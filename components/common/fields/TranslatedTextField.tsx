import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { languageNames, languages, type TranslatedText } from '@/i18n';
import { useProfile } from '@/store';

import { Button } from '../Button';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** A text in the organization's language, with its translations one tap away. */
export function TranslatedTextField({
  label,
  value,
  onChange,
  error,
  hint,
  className = '',
  multiline,
}: FieldProps<TranslatedText> & { multiline?: boolean }) {
  const { t } = useTranslation();
  const { defaultLanguage } = useProfile().organization;
  const [isExpanded, setIsExpanded] = useState(false);
  const otherLanguages = languages.filter((language) => language !== defaultLanguage);
  const translatedCount = otherLanguages.filter((language) => value[language]).length;
  return (
    <View className={`gap-2 ${className}`}>
      <TextField
        {...{ label, error, hint, multiline }}
        value={value[defaultLanguage]}
        onChange={(text) => onChange({ ...value, [defaultLanguage]: text })}
      />
      {isExpanded ? (
        otherLanguages.map((language) => (
          <TextField
            key={language}
            label={languageNames[language]}
            multiline={multiline}
            value={value[language]}
            onChange={(text) => onChange({ ...value, [language]: text })}
          />
        ))
      ) : (
        <Button
          label={t('common.translations', { translatedCount, total: otherLanguages.length })}
          icon="translate"
          variant="text"
          className="-my-1 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
