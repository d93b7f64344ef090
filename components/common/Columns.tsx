import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsNarrow } from './useIsNarrow';

/** Buttons, fields or figures in equal columns. On a narrow screen, those that need more width go to the next line. */
export function Columns({ children, className = '', ...props }: ViewProps) {
  const isNarrow = useIsNarrow();
  return (
    <View className={`flex-row gap-2.5 ${isNarrow ? 'flex-wrap' : ''} ${className}`} {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} className={isNarrow ? 'max-w-full grow' : 'flex-1'}>
          {child}
        </View>
      ))}
    </View>
  );
}
