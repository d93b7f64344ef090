import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBadgeCode } from '@/components/clock';
import {
  Button,
  Notice,
  OptionSheet,
  QrCode,
  ReasonSheet,
  Sheet,
  showSuccess,
  toggleValue,
  toMemberOption,
  useAction,
  useServices,
} from '@/components/common';
import { useIssueBadgesMutation, useRevokeBadgeMutation, type RosterMember } from '@/services/api';
import { useProfile } from '@/store';

import { renderBadges } from './renderBadges';

/** Prints the members' badges, and first issues one to each member who has none. */
function PrintButton({ members }: { members: RosterMember[] }) {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const { organization } = useProfile();
  const [issueBadges] = useIssueBadgesMutation();
  const printing = useAction(
    async () => {
      const badges = await issueBadges({
        issueBadgesInput: { memberIds: members.map(({ memberId }) => memberId) },
      }).unwrap();
      const namedBadges = members.flatMap(({ memberId, displayName }) =>
        badges.filter((badge) => badge.memberId === memberId).map(({ id }) => ({ id, displayName })),
      );
      await documents.print(renderBadges(namedBadges, organization));
    },
    { showsErrorToast: false },
  );
  return (
    <>
      {printing.errorMessage && <Notice tone="danger" message={printing.errorMessage} />}
      <Button
        label={members.length > 1 ? `${t('common.print')} (${members.length})` : t('common.print')}
        icon="printer-outline"
        isDisabled={members.length === 0}
        isLoading={printing.isRunning}
        onPress={printing.run}
      />
    </>
  );
}

export function BadgeSheet({ member, onClose }: { member: RosterMember; onClose: () => void }) {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const [revokeBadge] = useRevokeBadgeMutation();
  const [revokedId, setRevokedId] = useState<string>();
  const { badgeId, displayName } = member;
  return (
    <Sheet
      title={displayName}
      subtitle={badgeId ? t('crew.badges.valid') : t('crew.badges.printToIssue')}
      onClose={onClose}
      footer={
        <>
          <PrintButton members={[member]} />
          {badgeId && <Button label={t('crew.badges.revoke')} variant="danger" onPress={() => setRevokedId(badgeId)} />}
        </>
      }
    >
      {badgeId && <QrCode text={formatBadgeCode(organization.id, badgeId)} size={180} label={t('crew.badges.valid')} />}
      {revokedId && (
        <ReasonSheet
          title={t('crew.badges.revoke')}
          subtitle={t('crew.badges.revokeHint')}
          submitLabel={t('crew.badges.revoke')}
          onSubmit={async (reason) => {
            await revokeBadge({ badgeId: revokedId, revokeBadgeInput: { reason } }).unwrap();
            showSuccess(t('crew.badges.revoked'));
          }}
          onClose={() => setRevokedId(undefined)}
        />
      )}
    </Sheet>
  );
}

export function BadgePrintSheet({ members, onClose }: { members: RosterMember[]; onClose: () => void }) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isAllSelected = selectedIds.length === members.length;
  return (
    <OptionSheet
      isMultiple
      title={t('crew.badges.printSeveral')}
      options={members.map(({ memberId, displayName }) => toMemberOption({ id: memberId, displayName }))}
      selectedValues={selectedIds}
      footer={
        <>
          <Button
            label={isAllSelected ? t('common.clear') : t('crew.badges.selectAll')}
            variant="outline"
            onPress={() => setSelectedIds(isAllSelected ? [] : members.map(({ memberId }) => memberId))}
          />
          <PrintButton members={members.filter(({ memberId }) => selectedIds.includes(memberId))} />
        </>
      }
      onSelect={(memberId) => setSelectedIds(toggleValue(selectedIds, memberId))}
      onClose={onClose}
    />
  );
}
