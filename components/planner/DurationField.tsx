import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, IconButton, Text, useFormat } from '@/components/common';

const MAX_DURATION_MIN = 1440;

export function DurationField({ value, onChange }: { value: number; onChange: (minutes: number) => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const getStep = (minutes: number) => (minutes < 60 ? 15 : 30);
  return (
    <Field label={t('planner.duration')}>
      <View className="flex-row items-center gap-2">
        <IconButton
          label={t('common.decrease')}
          icon="minus"
          size={52}
          onPress={() => onChange(Math.max(15, value - getStep(value - 1)))}
        />
        <Text variant="title" aria-live="polite" className="flex-1 text-center">
          {formatDuration(value)}
        </Text>
        <IconButton
          label={t('common.increase')}
          icon="plus"
          size={52}
          onPress={() => onChange(Math.min(MAX_DURATION_MIN, value + getStep(value)))}
        />
      </View>
    </Field>
  );
}
