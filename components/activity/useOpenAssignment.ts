import { useNavigation } from '@react-navigation/native';

import type { AssignmentDetail } from '@/services/api';

import { useRunningActivity } from './runningActivity';

/** Returns a function that opens an assignment's activity log, or finishes it when it is the one running. */
export function useOpenAssignment() {
  const navigation = useNavigation();
  const { running } = useRunningActivity();
  return ({ id }: AssignmentDetail) =>
    running?.assignmentId === id
      ? navigation.navigate('FinishActivity', { running })
      : navigation.navigate('ActivityLog', { assignmentId: id });
}
