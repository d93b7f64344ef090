import { View } from 'react-native';

import { Icon, Text } from '@/components/common';

import { parseTextBlocks, type TextBlock } from './textBlocks';

function Block({ kind, text, number }: TextBlock) {
  switch (kind) {
    case 'heading':
      return (
        <Text role="heading" variant="header" className="pt-2">
          {text}
        </Text>
      );
    case 'warning':
      return (
        <View className="flex-row gap-2.5 rounded-2xl bg-danger-soft p-3.5">
          <Icon name="alert" size={22} color="danger" />
          <Text variant="heading" color="danger" className="flex-1">
            {text}
          </Text>
        </View>
      );
    case 'step':
      return (
        <View className="flex-row items-start gap-2.5">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-success-soft">
            <Text variant="captionStrong" color="success">
              {number}
            </Text>
          </View>
          <Text className="flex-1">{text}</Text>
        </View>
      );
    case 'bullet':
      return (
        <View className="flex-row items-start gap-2.5">
          <View className="m-2 h-2 w-2 rounded-full bg-primary" />
          <Text className="flex-1">{text}</Text>
        </View>
      );
    case 'paragraph':
      return <Text>{text}</Text>;
  }
}

/** The body of an instruction or an update, with its headings, lists and warnings. */
export function FormattedText({ source }: { source: string }) {
  return (
    <View className="gap-2.5">
      {parseTextBlocks(source).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </View>
  );
}
