import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { cardShadow } from './theme';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?: () => void;
}

const CARD_CLASSES = 'rounded-2xl border border-border bg-white px-3.5';

export function Card({ children, className = '', onPress }: CardProps) {
  return onPress ? (
    <Pressable
      role="button"
      className={`${CARD_CLASSES} py-3.5 active:opacity-70 ${className}`}
      style={cardShadow}
      onPress={onPress}
    >
      {children}
    </Pressable>
  ) : (
    <View className={`${CARD_CLASSES} py-3.5 ${className}`} style={cardShadow}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with hairlines between them. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <View className={CARD_CLASSES} style={cardShadow}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
