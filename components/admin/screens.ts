import { AdminScreen } from './AdminScreen';
import { AreasScreen } from './AreasScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MemberInvitationScreen } from './MemberInvitationScreen';
import { MembersScreen } from './MembersScreen';
import { SettingsScreen } from './SettingsScreen';

export const adminScreens = {
  Admin: AdminScreen,
  OrganizationSettings: SettingsScreen,
  Areas: AreasScreen,
  Members: MembersScreen,
  MemberDetail: MemberDetailScreen,
  MemberForm: MemberFormScreen,
  MemberInvitation: MemberInvitationScreen,
};
