import { View } from 'react-native';

import { Text } from './Text';

export interface Bar {
  label: string;
  value: number;
  valueLabel: string;
}

const PLOT_HEIGHT = 84;
const VALUE_LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 3;

/** Up to about eight labelled bars. A negative one hangs below the axis in red. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const maximum = Math.max(0, ...bars.map((bar) => bar.value));
  const minimum = Math.min(0, ...bars.map((bar) => bar.value));
  const scale = PLOT_HEIGHT / (maximum - minimum || 1);
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map((bar) => `${bar.label}: ${bar.valueLabel}`).join(', ')}
      className="flex-row"
    >
      {bars.map(({ label, value, valueLabel }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, Math.abs(value) * scale);
        return (
          <View key={index} className="flex-1">
            <View
              className="items-center justify-end border-b border-border-strong"
              style={{ height: maximum * scale + VALUE_LABEL_HEIGHT }}
            >
              <Text
                variant="tab"
                color={value < 0 ? 'danger' : 'ink'}
                numberOfLines={1}
                allowFontScaling={false}
                className="-mx-1 shrink-0"
              >
                {valueLabel}
              </Text>
              {value > 0 && <View className="mb-px mt-0.5 w-3/5 max-w-10 rounded-md bg-primary" style={{ height }} />}
            </View>
            <View className="items-center" style={{ height: -minimum * scale + 4 }}>
              {value < 0 && <View className="mt-px w-3/5 max-w-10 rounded-md bg-danger" style={{ height }} />}
            </View>
            <Text variant="tab" color="muted" numberOfLines={1} allowFontScaling={false} className="text-center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
