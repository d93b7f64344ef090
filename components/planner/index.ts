export { CropFields } from './CropFields';
export { describeCrop, WorkHeading } from './WorkHeading';
export { useActivityTypes } from './useActivityTypes';
