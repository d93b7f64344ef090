import { InvitationScanScreen } from './InvitationScanScreen';
import { InvitationScreen } from './InvitationScreen';
import { MembershipScreen } from './MembershipScreen';

export const authScreens = {
  InvitationScan: InvitationScanScreen,
  Invitation: InvitationScreen,
  Memberships: MembershipScreen,
};
