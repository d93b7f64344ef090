import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '../Icon';
import { MAX_FONT_SCALE } from '../Text';
import { colors } from '../theme';
import { Field, getPillClasses, type FieldProps } from './Field';

const INPUT_CLASSES = 'min-w-0 flex-1 font-regular text-[16px] text-ink outline-none';
const SEARCH_DELAY_MS = 200;

export type TextFieldProps = FieldProps<string | undefined, string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    /** Shows the label as the placeholder only. */
    isLabelHidden?: boolean;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  className,
  isLabelHidden,
  trailing,
  placeholder = isLabelHidden ? label : undefined,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} className={className}>
      <View className={getPillClasses(error)}>
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`${INPUT_CLASSES} ${inputProps.multiline ? 'min-h-[120px] py-3.5' : 'min-h-[50px]'}`}
          value={value ?? ''}
          onChangeText={onChange}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  return <TextField label={t('auth.email')} inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <Pressable
      role="switch"
      aria-checked={isRevealed}
      aria-label={t('common.showPassword')}
      className="-mr-3 h-12 w-12 items-center justify-center"
      onPress={() => setIsRevealed(!isRevealed)}
    >
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="muted" />
    </Pressable>
  );
  return (
    <TextField autoCapitalize="none" autoCorrect={false} secureTextEntry={!isRevealed} trailing={toggle} {...props} />
  );
}

interface SearchFieldProps {
  placeholder: string;
  /** Called when typing pauses. It must keep its identity between renders, as a state setter does. */
  onSearch: (text: string) => void;
  className?: string;
}

export function SearchField({ placeholder, onSearch, className = '' }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchLater = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS), [onSearch]);
  useEffect(() => () => searchLater.cancel(), [searchLater]);
  const handleChange = (changedText: string) => {
    setText(changedText);
    searchLater(changedText);
  };
  return (
    <View className={`${getPillClasses()} ${className}`}>
      <Icon name="magnify" size={22} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={200}
        autoCorrect={false}
        returnKeyType="search"
        className={`${INPUT_CLASSES} min-h-[50px]`}
        value={text}
        onChangeText={handleChange}
      />
      {text !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clear')}
          className="-mr-3 h-12 w-12 items-center justify-center"
          onPress={() => handleChange('')}
        >
          <Icon name="close-circle" size={20} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
