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

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Defaults to muted for "detail" and "caption", and to ink otherwise. */
  color?: ColorName;
  isTabular?: boolean;
}

export function Text({ variant = 'body', color, isTabular, className = '', style, ...props }: TextProps) {
  const defaultColor = variant === 'detail' || variant === 'caption' ? 'muted' : 'ink';
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${variants[variant]} ${className}`}
      style={[{ color: colors[color ?? defaultColor] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
