import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps } from './adapters';

export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps) {
  return <ImageViewing visible images={images} imageIndex={initialIndex} onRequestClose={onClose} />;
}
