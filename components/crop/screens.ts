import { CropScanScreen } from './CropScanScreen';
import { BatchDetailScreen } from './detail/BatchDetailScreen';
import { LocationDetailScreen } from './LocationDetailScreen';
import { RefusedEventScreen } from './RefusedEventScreen';
import { BatchEditScreen, BatchFormScreen } from './setup/BatchFormScreen';
import { LocationsScreen } from './setup/LocationsScreen';
import { ProductsScreen } from './setup/ProductsScreen';
import { TermsScreen } from './setup/TermsScreen';

export const cropScreens = {
  BatchDetail: BatchDetailScreen,
  BatchEdit: BatchEditScreen,
  BatchForm: BatchFormScreen,
  CropScan: CropScanScreen,
  CropTerms: TermsScreen,
  LocationDetail: LocationDetailScreen,
  Locations: LocationsScreen,
  Products: ProductsScreen,
  RefusedBatchEvent: RefusedEventScreen,
};
