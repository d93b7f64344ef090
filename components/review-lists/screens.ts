import { ReviewListFormScreen } from './ReviewListFormScreen';
import { ReviewListScreen } from './ReviewListScreen';
import { ReviewListsScreen } from './ReviewListsScreen';
import { ReviewScanScreen } from './ReviewScanScreen';

export const reviewListsScreens = {
  ReviewLists: ReviewListsScreen,
  ReviewList: ReviewListScreen,
  ReviewListForm: ReviewListFormScreen,
  ReviewScan: ReviewScanScreen,
};
