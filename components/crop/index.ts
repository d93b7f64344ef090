// Screens stay out of this file: they import labels and discussions, which import it.
export { BatchCard, BatchPicture, ProductPicture } from './BatchCard';
export { BatchField } from './BatchField';
export { useBatch, useBatchCatalogue, useBatchSearch } from './catalogue/hooks';
export { filterBatches, type BatchFilter } from './catalogue/search';
export { formatProductName, getLocationSortKey, useCropTerms, useLocations, useProducts } from './directory';
export { CountSheet } from './events/CountSheet';
export { getBatchCreationKey } from './events/outboxKinds';
export { LocationField, ProductField, toLocationOption, toProductOption } from './fields';
export { formatLabelPayload, parseLabelPayload, type LabelPayload } from './labelCodes';
export { RestrictionNotice } from './RestrictionNotice';
export { BatchChoiceSheet } from './ScanSheet';
export { useResolveScan, type ScanResult } from './useResolveScan';
