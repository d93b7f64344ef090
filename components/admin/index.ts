export { PrintInvitationsSheet } from './invitationSlips';
