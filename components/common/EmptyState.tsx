import { View } from 'react-native';

import { Art, type Picture } from './Art';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

export interface EmptyStateProps {
  picture: Picture;
  title: string;
  message?: string;
  action?: Action;
  /** For an empty section among others. */
  isCompact?: boolean;
}

export function EmptyState({ picture, title, message, action, isCompact }: EmptyStateProps) {
  const isNarrow = useIsNarrow();
  const size = isCompact || isNarrow ? 104 : 164;
  return (
    <View
      className={`items-center justify-center gap-1.5 ${isCompact ? '' : 'grow'} ${isCompact || isNarrow ? 'py-3' : 'py-10'}`}
    >
      <View
        className="mb-2 items-center justify-center rounded-full bg-success-soft/50"
        style={{ width: size, height: size }}
      >
        <View className="h-3/4 w-3/4 items-center justify-center rounded-full bg-success-soft">
          <Art picture={picture} size={Math.round(size * 0.42)} />
        </View>
      </View>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="detail" className="max-w-[290px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" className="mt-3 min-w-[180px] max-w-full" />}
    </View>
  );
}
