export { PrintInvitationsSheet } from './invitationSlips';
export { SetupChecklist } from './SetupChecklist';
