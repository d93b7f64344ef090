import { useNavigation } from '@react-navigation/native';

import { useProfile } from '@/store';
import { getDateInZone, getStartOfWeek, type Instant } from '@/utils/dates';

/** Returns a function that opens a member's week at an instant, where its times are corrected. */
export function useOpenTimesheet() {
  const navigation = useNavigation();
  const { timeZone, weekStartsOn } = useProfile().organization;
  return (memberId: string, instant: Instant) =>
    navigation.navigate('TimesheetDetail', {
      memberId,
      weekStart: getStartOfWeek(getDateInZone(instant, timeZone), weekStartsOn),
    });
}
