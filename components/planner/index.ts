export { CropFields } from './CropFields';
export { PeopleField } from './PeopleField';
export { describeCrop, WorkHeading } from './WorkHeading';
export { useActivityTypes } from './useActivityTypes';
export { useCrews } from './useCrews';
