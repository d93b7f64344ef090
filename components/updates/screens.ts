import { ComposeUpdateScreen } from './ComposeUpdateScreen';
import { ReceivedUpdateScreen } from './ReceivedUpdateScreen';
import { SentUpdateScreen } from './SentUpdateScreen';
import { SentUpdatesScreen } from './SentUpdatesScreen';

export const updatesScreens = {
  ReceivedUpdate: ReceivedUpdateScreen,
  ComposeUpdate: ComposeUpdateScreen,
  SentUpdates: SentUpdatesScreen,
  SentUpdate: SentUpdateScreen,
};
