import { AvailabilityWeekScreen } from './availability/AvailabilityWeekScreen';
import { ForecastScreen } from './availability/ForecastScreen';
import { AssignBatchesScreen } from './commitments/AssignBatchesScreen';
import { CommitmentListScreen } from './commitments/CommitmentListScreen';
import { CommitmentScreen } from './commitments/CommitmentScreen';
import { EditCommitmentScreen } from './commitments/EditCommitmentScreen';
import { NewCommitmentScreen } from './commitments/NewCommitmentScreen';
import { DeliveryScreen } from './delivery/DeliveryScreen';
import { DispatchScreen } from './delivery/DispatchScreen';
import { EditDeliveryScreen } from './delivery/EditDeliveryScreen';

export const salesScreens = {
  AvailabilityWeek: AvailabilityWeekScreen,
  Forecast: ForecastScreen,
  AssignBatches: AssignBatchesScreen,
  CommitmentList: CommitmentListScreen,
  Commitment: CommitmentScreen,
  EditCommitment: EditCommitmentScreen,
  NewCommitment: NewCommitmentScreen,
  Delivery: DeliveryScreen,
  EditDelivery: EditDeliveryScreen,
  Dispatch: DispatchScreen,
};
