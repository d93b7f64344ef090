export { usePrefetchPhotos } from './imageCache';
export { PhotoField, PhotoSourceButton, RemovablePhotos } from './PhotoField';
export { PhotoStrip, PhotoThumbnail } from './PhotoStrip';
export { toSelectedPhotos, useQueuePhotos, useUploadPhotos, type SelectedPhoto } from './uploads';
export { usePhotoPicker } from './usePhotoPicker';
