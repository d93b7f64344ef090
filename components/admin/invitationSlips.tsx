import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useServices } from '@/components/common';
import { useInviteMembersMutation, type Invitation } from '@/services/api';
import { useProfile } from '@/store';
import { getDateInZone, getTimeInZone, moment } from '@/utils/dates';
import { html, renderDocument, renderQrCode } from '@/utils/html';

const SLIP_STYLES = `
  .slip { display: flex; align-items: center; gap: 6mm; padding: 5mm 0; border-bottom: 0.3mm dashed; break-inside: avoid; }
  .slip .qr { flex: none; width: 40mm; }
  .slip h2, .slip p { margin: 0 0 1.5mm; }
  .code { font: bold 18pt monospace; letter-spacing: 0.5mm; }`;

/** Each slip is in the language of the person whom it invites. */
export function usePrintInvitationSlips() {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const { name: organization, defaultLanguage, timeZone } = useProfile().organization;
  const renderSlip = ({ displayName, code, expiresAt, language: lng = defaultLanguage }: Invitation) => {
    const date = moment
      .utc(getDateInZone(expiresAt, timeZone))
      .locale(lng)
      .format(t('common.dateFormats.dayMonthLong', { lng }));
    const time = `${date} ${getTimeInZone(expiresAt, timeZone)}`;
    return html`<div class="slip">
      ${renderQrCode(code)}
      <div>
        <h2>${displayName}</h2>
        <p>${t('admin.invitation.slipInstruction', { organization, lng })}</p>
        <p class="code">${code}</p>
        <p class="muted">${t('admin.invitation.validUntil', { time, lng })}</p>
      </div>
    </div>`;
  };
  return (invitations: Invitation[]) =>
    documents.print(renderDocument(t('admin.invitation.title'), html`${invitations.map(renderSlip)}`, SLIP_STYLES));
}

/** Issues an invitation for each member and prints the slips. */
export function PrintInvitationsSheet({ memberIds, onClose }: { memberIds: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const [inviteMembers] = useInviteMembersMutation();
  const printSlips = usePrintInvitationSlips();
  return (
    <ConfirmSheet
      title={t('admin.invitation.printAll', { count: memberIds.length })}
      message={t('admin.invitation.replacesCodes')}
      confirmLabel={t('common.print')}
      onConfirm={async () => printSlips(await inviteMembers({ bulkInvitationInput: { memberIds } }).unwrap())}
      onClose={onClose}
    />
  );
}
