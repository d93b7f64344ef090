import { Image } from 'expo-image';
import { Modal, View } from 'react-native';

import { IconButton } from '@/components/common';
import type { ImageViewerProps } from '@/services/device/adapters';

export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps) {
  return (
    <Modal aria-label="Photo" onRequestClose={onClose}>
      <View className="flex-1 bg-black">
        <Image accessibilityLabel="Photo" source={images[initialIndex]} contentFit="contain" style={{ flex: 1 }} />
        <View className="absolute right-5 top-12">
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
