import identificationCard from '@iconify-icons/fluent-emoji-flat/identification-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Icon, List, ListRow, Screen, SearchField, Text } from '@/components/common';
import { useGetRosterQuery } from '@/services/api';
import { filterBySearch } from '@/utils/text';

import { BadgePrintSheet, BadgeSheet } from './BadgeSheets';

export function BadgesScreen() {
  const { t } = useTranslation();
  const query = useGetRosterQuery();
  const [searchText, setSearchText] = useState('');
  const [openMemberId, setOpenMemberId] = useState<string>();
  const [isPrinting, setIsPrinting] = useState(false);
  const members = query.currentData?.members ?? [];
  const openMember = members.find(({ memberId }) => memberId === openMemberId);

  return (
    <Screen
      title={t('crew.badges.title')}
      isScrollable={false}
      footer={
        members.length > 0 && (
          <Button label={t('crew.badges.printSeveral')} icon="printer-outline" onPress={() => setIsPrinting(true)} />
        )
      }
    >
      <List
        query={query}
        items={filterBySearch(members, searchText, (member) => member.displayName)}
        getKey={(member) => member.memberId}
        separator="line"
        header={
          <>
            <Text variant="detail">{t('crew.badges.description')}</Text>
            <SearchField placeholder={t('crew.search')} onSearch={setSearchText} />
          </>
        }
        empty={{ picture: identificationCard, title: t('common.noMatches'), message: t('crew.emptyMessage') }}
        renderItem={({ memberId, displayName, badgeId }) => (
          <ListRow
            title={displayName}
            subtitle={badgeId ? t('crew.badges.valid') : t('crew.badges.none')}
            leading={<Avatar name={displayName} size={44} />}
            trailing={badgeId && <Icon name="qrcode" color="success" />}
            onPress={() => setOpenMemberId(memberId)}
          />
        )}
      />
      {openMember && <BadgeSheet member={openMember} onClose={() => setOpenMemberId(undefined)} />}
      {isPrinting && <BadgePrintSheet members={members} onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}
