export type { Label } from './labelDocument';
export { LabelSheet } from './LabelSheet';
