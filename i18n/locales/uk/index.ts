import activity from './activity.json';
import admin from './admin.json';
import approvals from './approvals.json';
import attendance from './attendance.json';
import auth from './auth.json';
import clock from './clock.json';
import common from './common.json';
import crew from './crew.json';
import crop from './crop.json';
import discussions from './discussions.json';
import hours from './hours.json';
import inbox from './inbox.json';
import knowledge from './knowledge.json';
import labels from './labels.json';
import leave from './leave.json';
import media from './media.json';
import onboarding from './onboarding.json';
import outbox from './outbox.json';
import planner from './planner.json';
import profile from './profile.json';
import reports from './reports.json';
import reviewLists from './reviewLists.json';
import sales from './sales.json';
import today from './today.json';
import transfer from './transfer.json';
import updates from './updates.json';

export const uk = {
  activity,
  admin,
  approvals,
  attendance,
  auth,
  clock,
  common,
  crew,
  crop,
  discussions,
  hours,
  inbox,
  knowledge,
  labels,
  leave,
  media,
  onboarding,
  outbox,
  planner,
  profile,
  reports,
  reviewLists,
  sales,
  today,
  transfer,
  updates,
};
