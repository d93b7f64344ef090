import { ReviewListFormScreen } from './ReviewListFormScreen';
import { ReviewListScreen } from './ReviewListScreen';
import { ReviewListsScreen } from './ReviewListsScreen';

export const reviewListsScreens = {
  ReviewLists: ReviewListsScreen,
  ReviewList: ReviewListScreen,
  ReviewListForm: ReviewListFormScreen,
};
