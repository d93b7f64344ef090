import { ActivityIndicator, Pressable, View } from 'react-native';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { CountBadge } from './Tag';
import { Text } from './Text';
import { colors, type ColorName } from './theme';

const variants = {
  /** The one main action of a screen. */
  primary: { container: 'bg-primary', color: 'white' },
  secondary: { container: 'bg-secondary', color: 'white' },
  outline: { container: 'border border-border-strong bg-white', color: 'ink' },
  dashed: { container: 'border border-dashed border-border-strong bg-white', color: 'ink' },
  danger: { container: 'bg-danger-soft', color: 'danger' },
  text: { container: '', color: 'success' },
  /** For use on the gradient. */
  light: { container: 'bg-white', color: 'primary-dark' },
  translucent: { container: 'bg-black/25', color: 'white' },
} satisfies Record<string, { container: string; color: ColorName }>;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
  isLoading,
  className = '',
}: ButtonProps) {
  const { container, color } = isDisabled ? ({ container: 'bg-border', color: 'muted' } as const) : variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`min-h-[52px] justify-center overflow-hidden rounded-[26px] px-4 py-2 active:opacity-70 ${container} ${className}`}
      onPress={() => void onPress()}
    >
      {variant === 'primary' && !isDisabled && <Gradient />}
      <View className="flex-row items-center justify-center gap-2">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon name={icon} size={22} color={color} />
        )}
        <Text variant="heading" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  isDark?: boolean;
  isDisabled?: boolean;
  size?: number;
  badgeCount?: number;
}

export function IconButton({ label, icon, onPress, isDark, isDisabled, size = 48, badgeCount = 0 }: IconButtonProps) {
  const color = isDark ? 'white' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full active:opacity-70 ${isDark ? 'bg-secondary' : 'bg-field'}`}
      style={{ width: size, height: size }}
      onPress={() => void onPress()}
    >
      <Icon name={icon} size={size / 2} color={isDisabled ? 'border-strong' : color} />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
