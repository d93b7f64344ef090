// Screens stay out of this file: they import labels and discussions, which import it.
export { ProductPicture } from './BatchCard';
export { BatchField } from './BatchField';
export { useBatch, useBatchCatalogue, useBatchSearch } from './catalogue/hooks';
export { formatProductName, useLocations, useProducts } from './directory';
export { CountSheet } from './events/CountSheet';
export { getBatchCreationKey } from './events/outboxKinds';
export { LocationField, ProductField, toLocationOption, toProductOption } from './fields';
export { formatLabelPayload } from './labelCodes';
export { OptionChip } from './OptionChip';
export { RestrictionNotice, useDescribeRestriction } from './RestrictionNotice';
export { useResolveScan } from './useResolveScan';
export { useStockPolling } from './useStockPolling';
