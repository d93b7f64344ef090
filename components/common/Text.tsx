import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from './theme';

const variants = {
  figure: 'font-bold text-[40px] leading-[48px] tracking-tight',
  display: 'font-bold text-[28px] leading-[34px] tracking-tight',
  title: 'font-bold text-[20px] leading-[26px]',
  header: 'font-semibold text-[18px] leading-[24px]',
  heading: 'font-semibold text-[16px] leading-[22px]',
  body: 'font-regular text-[15px] leading-[22px]',
  label: 'font-semibold text-[14px] leading-[20px]',
  detail: 'font-regular text-[14px] leading-[20px]',
  captionStrong: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  tab: 'font-medium text-[12px] leading-[16px]',
};

type Variant = keyof typeof variants;

export const MAX_FONT_SCALE = 1.6;

/** Large type grows less with the phone's text size, as in the platforms' own type scales. */
const maxFontScales: Partial<Record<Variant, number>> = { figure: 1, display: 1, title: 1.2, header: 1.1 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  /** Defaults to muted for "detail" and "caption", and to ink otherwise. */
  color?: ColorName;
  isTabular?: boolean;
}

export function Text({ variant = 'body', color, isTabular, className = '', style, ...props }: TextProps) {
  const defaultColor = variant === 'detail' || variant === 'caption' ? 'muted' : 'ink';
  const maxFontScale =
    props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? maxFontScales[variant] ?? MAX_FONT_SCALE);
  return (
    <NativeText
      testID={`max-font-scale-${maxFontScale}`}
      maxFontSizeMultiplier={maxFontScale}
      className={`${variants[variant]} ${className}`}
      style={[{ color: colors[color ?? defaultColor] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
