import bustsInSilhouette from '@iconify-icons/fluent-emoji-flat/busts-in-silhouette';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOverdue } from '@/components/clock';
import {
  Avatar,
  Button,
  Chip,
  ChipRow,
  Icon,
  IconButton,
  List,
  ListRow,
  Notice,
  Screen,
  SearchField,
  SectionHeader,
  toggleValue,
  useFormat,
  useNow,
} from '@/components/common';
import { useIsOnline, usePermission } from '@/store';
import { filterBySearch, joinParts } from '@/utils/text';

import { CrewActions } from './CrewActions';
import { useRoster, type CrewMember } from './useRoster';

function MemberRow({ member, isChecked, onPress }: { member: CrewMember; isChecked: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useNow();
  const hasClock = usePermission('time.manage');
  const startAt = member.latestKind === 'in' ? member.latestAt : undefined;
  const state = startAt ? t('clock.inSince', { time: formatDateTime(startAt) }) : t('clock.state.out');
  return (
    <ListRow
      title={member.displayName}
      subtitle={joinParts(hasClock && state, member.isPending && t('common.waitingToSend'))}
      leading={<Avatar name={member.displayName} size={44} />}
      trailing={
        startAt &&
        (isOverdue(startAt, now) ? (
          <Icon name="clock-alert-outline" size={20} color="danger" />
        ) : (
          <Icon name="clock-check-outline" size={20} color="success" />
        ))
      }
      {...{ isChecked, onPress }}
    />
  );
}

export function CrewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, members, crews } = useRoster();
  const isOnline = useIsOnline();
  const hasClock = usePermission('time.manage');
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedMembers = members.filter(({ memberId }) => selectedIds.includes(memberId));
  const allIds = members.map(({ memberId }) => memberId);

  function renderGroupChip({ id, name, memberIds }: { id: string; name: string; memberIds: string[] }) {
    const groupIds = memberIds.filter((memberId) => allIds.includes(memberId));
    const isSelected = groupIds.every((memberId) => selectedIds.includes(memberId));
    const otherIds = selectedIds.filter((memberId) => !groupIds.includes(memberId));
    return (
      <Chip
        key={id}
        role="checkbox"
        label={`${name} (${groupIds.length})`}
        isSelected={isSelected}
        onPress={() => setSelectedIds(isSelected ? otherIds : [...otherIds, ...groupIds])}
      />
    );
  }

  return (
    <Screen
      title={t('crew.title')}
      isScrollable={false}
      actions={
        <IconButton
          label={t('crew.badges.title')}
          icon="badge-account-horizontal-outline"
          onPress={() => navigation.navigate('Badges')}
        />
      }
      footer={
        selectedMembers.length > 0 ? (
          <CrewActions members={selectedMembers} onClocked={() => setSelectedIds([])} />
        ) : (
          members.length > 0 && (
            <Button label={t('crew.scanBadges')} icon="qrcode-scan" onPress={() => navigation.navigate('CrewScan')} />
          )
        )
      }
    >
      <List
        query={query}
        items={filterBySearch(members, searchText, (member) => member.displayName)}
        getKey={(member) => member.memberId}
        separator="line"
        header={
          members.length > 0 && (
            <>
              {hasClock && !isOnline && <Notice icon="history" message={t('crew.outdatedStates')} />}
              <SearchField placeholder={t('crew.search')} onSearch={setSearchText} />
              <ChipRow>
                {[{ id: 'all', name: t('common.all'), memberIds: allIds }, ...crews].map(renderGroupChip)}
              </ChipRow>
              <SectionHeader
                title={t('crew.pickPeople')}
                detail={selectedMembers.length > 0 ? t('crew.people', { count: selectedMembers.length }) : undefined}
              />
            </>
          )
        }
        empty={{ picture: bustsInSilhouette, title: t('common.noMatches'), message: t('crew.emptyMessage') }}
        renderItem={(member) => (
          <MemberRow
            member={member}
            isChecked={selectedIds.includes(member.memberId)}
            onPress={() => setSelectedIds(toggleValue(selectedIds, member.memberId))}
          />
        )}
      />
    </Screen>
  );
}
