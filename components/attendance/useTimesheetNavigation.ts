import { useNavigation } from '@react-navigation/native';

import { useProfile } from '@/store';
import { getDateInZone, getStartOfWeek, type Instant } from '@/utils/dates';

/** Returns the functions that open the screens on which a member's times are corrected. */
export function useTimesheetNavigation() {
  const navigation = useNavigation();
  const { member, organization } = useProfile();
  const getWeekStart = (instant: Instant) =>
    getStartOfWeek(getDateInZone(instant, organization.timeZone), organization.weekStartsOn);

  function openWeek(memberId: string, instant: Instant) {
    navigation.navigate('TimesheetDetail', { memberId, weekStart: getWeekStart(instant) });
  }

  /** Nobody corrects their own time, so the signed-in member's shift opens its week instead. */
  function openCorrection(memberId: string, startAt: Instant, shiftId: string | undefined) {
    if (memberId === member.id) openWeek(memberId, startAt);
    else navigation.navigate('ShiftCorrection', { memberId, weekStart: getWeekStart(startAt), shiftId });
  }

  return { openWeek, openCorrection };
}
