import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TabName } from '@/components/common';
import { activityScreens } from '@/components/activity/screens';
import { adminScreens } from '@/components/admin/screens';
import { approvalsScreens } from '@/components/approvals/screens';
import { attendanceScreens } from '@/components/attendance/screens';
import { authScreens } from '@/components/auth/screens';
import { clockScreens } from '@/components/clock/screens';
import { crewScreens } from '@/components/crew/screens';
import { cropScreens } from '@/components/crop/screens';
import { discussionsScreens } from '@/components/discussions/screens';
import { hoursScreens } from '@/components/hours/screens';
import { inboxScreens } from '@/components/inbox/screens';
import { knowledgeScreens } from '@/components/knowledge/screens';
import { labelsScreens } from '@/components/labels/screens';
import { leaveScreens } from '@/components/leave/screens';
import { mediaScreens } from '@/components/media/screens';
import { onboardingScreens } from '@/components/onboarding/screens';
import { outboxScreens } from '@/components/outbox/screens';
import { plannerScreens } from '@/components/planner/screens';
import { reportsScreens } from '@/components/reports/screens';
import { reviewListsScreens } from '@/components/review-lists/screens';
import { salesScreens } from '@/components/sales/screens';
import { transferScreens } from '@/components/transfer/screens';
import { updatesScreens } from '@/components/updates/screens';

export const screens = {
  ...activityScreens,
  ...adminScreens,
  ...approvalsScreens,
  ...attendanceScreens,
  ...authScreens,
  ...clockScreens,
  ...crewScreens,
  ...cropScreens,
  ...discussionsScreens,
  ...hoursScreens,
  ...inboxScreens,
  ...knowledgeScreens,
  ...labelsScreens,
  ...leaveScreens,
  ...mediaScreens,
  ...onboardingScreens,
  ...outboxScreens,
  ...plannerScreens,
  ...reportsScreens,
  ...reviewListsScreens,
  ...salesScreens,
  ...transferScreens,
  ...updatesScreens,
};

type ParamsOf<Screen> = Screen extends (props: infer Props) => unknown
  ? Props extends { route: { params: infer Params } }
    ? Params
    : undefined
  : never;

/** Each route takes the params that its screen's props declare. */
type Routes = { [Name in keyof typeof screens]: ParamsOf<(typeof screens)[Name]> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends Routes {
      Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
    }
  }
}
