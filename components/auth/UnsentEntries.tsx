import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowCard, SectionHeader, Text } from '@/components/common';
import type { MembershipList } from '@/services/api';
import { readEntries, type OutboxEntry } from '@/services/outbox';
import { moment } from '@/utils/dates';
import { joinParts } from '@/utils/text';

/** The entries that this account recorded as a member who has since been deactivated. */
export function UnsentEntries({ list }: { list: MembershipList }) {
  const { t, i18n } = useTranslation();
  const [storedEntries, setStoredEntries] = useState<OutboxEntry[]>([]);
  useEffect(() => {
    readEntries().then(setStoredEntries, () => undefined);
  }, []);

  const entries = storedEntries.filter(
    ({ accountId, memberId }) =>
      accountId === list.account.id && !list.memberships.some((membership) => membership.memberId === memberId),
  );
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('auth.unsentEntries')} />
      <Text variant="detail">{t('auth.unsentEntriesHint')}</Text>
      <RowCard>
        {entries.map(({ clientId, summary, createdAt }) => (
          <ListRow
            key={clientId}
            title={summary.title}
            subtitle={joinParts(summary.detail, moment(createdAt).locale(i18n.language).format('lll'))}
            leading={<IconDisc name="cloud-off-outline" tone="warning" />}
          />
        ))}
      </RowCard>
    </>
  );
}
