import farmer from '@iconify-icons/fluent-emoji-flat/farmer';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  List,
  ListRow,
  Notice,
  Screen,
  SearchField,
  SegmentedControl,
  useAreas,
} from '@/components/common';
import { useListColleaguesQuery, type Colleague } from '@/services/api';
import { filterBySearch, joinParts } from '@/utils/text';

import { PrintInvitationsSheet } from './invitationSlips';
import { MemberStatusTag } from './MemberStatusTag';

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListColleaguesQuery();
  const { getAreaName } = useAreas();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<'active' | 'deactivated'>('active');
  const [isPrinting, setIsPrinting] = useState(false);

  const describeMember = ({ roles, areaIds }: Colleague) =>
    joinParts(roles.map((role) => t(`common.roles.${role}`)).join(', '), areaIds.map(getAreaName).join(', '));
  const members = (query.currentData ?? []).filter((member) => member.active === (status === 'active'));
  const unlinkedIds = members.filter((member) => member.active && !member.hasAccount).map((member) => member.id);
  const addAction = {
    label: t('admin.members.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('MemberForm', {}),
  } as const;

  return (
    <Screen title={t('admin.members.title')} actions={<IconButton {...addAction} />} isScrollable={false}>
      <SearchField placeholder={t('admin.members.search')} onSearch={setSearch} />
      <SegmentedControl
        value={status}
        onChange={setStatus}
        options={[
          { value: 'active', label: t('admin.members.active') },
          { value: 'deactivated', label: t('admin.members.deactivated') },
        ]}
      />
      <List
        query={query}
        items={filterBySearch(members, search, (member) => `${member.displayName} ${describeMember(member)}`)}
        separator="line"
        getKey={(member) => member.id}
        header={
          unlinkedIds.length > 0 && (
            <Notice
              tone="info"
              icon="printer-outline"
              message={t('admin.invitation.printAll', { count: unlinkedIds.length })}
              onPress={() => setIsPrinting(true)}
            />
          )
        }
        footer={
          query.currentData?.length === 1 &&
          status === 'active' && (
            <>
              <EmptyState
                isCompact
                picture={farmer}
                title={t('admin.setup.steps.people')}
                message={t('admin.setup.hints.people')}
              />
              <Button label={t('admin.members.add')} icon="plus" onPress={addAction.onPress} />
              <Button
                label={t('admin.members.import')}
                variant="outline"
                onPress={() => navigation.navigate('ImportFile', { kind: 'members' })}
              />
            </>
          )
        }
        empty={
          members.length > 0
            ? { picture: farmer, title: t('common.noMatches'), action: addAction }
            : { picture: farmer, title: t('admin.members.noneDeactivated') }
        }
        renderItem={(member) => (
          <ListRow
            title={member.displayName}
            subtitle={describeMember(member)}
            leading={<Avatar name={member.displayName} />}
            trailing={member.active && <MemberStatusTag {...member} />}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        )}
      />
      {isPrinting && <PrintInvitationsSheet memberIds={unlinkedIds} onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}
