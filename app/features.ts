import type { Feature } from '@/components/common';
import { activityFeature } from '@/components/activity/feature';
import { adminFeature } from '@/components/admin/feature';
import { approvalsFeature } from '@/components/approvals/feature';
import { attendanceFeature } from '@/components/attendance/feature';
import { clockFeature } from '@/components/clock/feature';
import { crewFeature } from '@/components/crew/feature';
import { cropFeature } from '@/components/crop/feature';
import { discussionsFeature } from '@/components/discussions/feature';
import { hoursFeature } from '@/components/hours/feature';
import { inboxFeature } from '@/components/inbox/feature';
import { knowledgeFeature } from '@/components/knowledge/feature';
import { labelsFeature } from '@/components/labels/feature';
import { leaveFeature } from '@/components/leave/feature';
import { mediaFeature } from '@/components/media/feature';
import { onboardingFeature } from '@/components/onboarding/feature';
import { plannerFeature } from '@/components/planner/feature';
import { profileFeature } from '@/components/profile/feature';
import { reportsFeature } from '@/components/reports/feature';
import { reviewListsFeature } from '@/components/review-lists/feature';
import { salesFeature } from '@/components/sales/feature';
import { todayFeature } from '@/components/today/feature';
import { transferFeature } from '@/components/transfer/feature';
import { updatesFeature } from '@/components/updates/feature';

/** The order decides the order of tabs, Today's sections and tiles, and the rows in Me and Admin. */
export const features: Feature[] = [
  todayFeature,
  onboardingFeature,
  clockFeature,
  attendanceFeature,
  plannerFeature,
  activityFeature,
  approvalsFeature,
  hoursFeature,
  leaveFeature,
  crewFeature,
  cropFeature,
  reviewListsFeature,
  labelsFeature,
  mediaFeature,
  salesFeature,
  reportsFeature,
  inboxFeature,
  discussionsFeature,
  updatesFeature,
  knowledgeFeature,
  adminFeature,
  transferFeature,
  profileFeature,
];
