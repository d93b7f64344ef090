import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Chip,
  ChipRow,
  List,
  ListRow,
  QueryView,
  Screen,
  SearchField,
  Text,
  useAreas,
  useColleagues,
  useFormat,
} from '@/components/common';
import { useListMemberLeaveBalancesQuery } from '@/services/api';
import { filterBySearch, joinParts } from '@/utils/text';

import { useBalanceTypes } from './useBalanceTypes';

function BalanceList({ leaveTypeId, search }: { leaveTypeId: string; search: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const { colleagues } = useColleagues();
  const { getAreaName } = useAreas();
  const query = useListMemberLeaveBalancesQuery({ leaveTypeId });
  const minutesByMemberId = new Map(query.currentData?.map(({ memberId, minutes }) => [memberId, minutes]));
  // A deactivated member stays listed until their balance is paid out or expires.
  const rows = colleagues
    .map((colleague) => ({ ...colleague, minutes: minutesByMemberId.get(colleague.id) ?? 0 }))
    .filter(({ active, minutes }) => active || minutes !== 0);
  return (
    <List
      query={query}
      items={filterBySearch(rows, search, (row) => row.displayName)}
      getKey={(row) => row.id}
      renderItem={({ id, displayName, active, areaIds, minutes }) => (
        <ListRow
          title={displayName}
          subtitle={joinParts(!active && t('hours.deactivated'), ...areaIds.map(getAreaName))}
          leading={<Avatar name={displayName} />}
          trailing={
            <Text isTabular variant="heading" color={minutes < 0 ? 'danger' : 'ink'}>
              {formatDuration(minutes)}
            </Text>
          }
          onPress={() => navigation.navigate('LeaveLedger', { leaveTypeId, memberId: id })}
        />
      )}
      separator="line"
      empty={{ picture: magnifyingGlass, title: t('common.noMatches') }}
    />
  );
}

export function BalancesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, options } = useBalanceTypes();
  const [selectedTypeId, setSelectedTypeId] = useState<string>();
  const [search, setSearch] = useState('');
  const leaveTypeId = selectedTypeId ?? options[0]?.value ?? '';
  const footer = leaveTypeId !== '' && (
    <Button
      label={t('leave.admin.changeBalances')}
      onPress={() => navigation.navigate('LeaveAdjustment', { leaveTypeId })}
    />
  );
  return (
    <Screen title={t('leave.admin.balances')} isScrollable={false} footer={footer}>
      <QueryView query={query}>
        {() => (
          <>
            <ChipRow>
              {options.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  isSelected={value === leaveTypeId}
                  onPress={() => setSelectedTypeId(value)}
                />
              ))}
            </ChipRow>
            <SearchField placeholder={t('common.search')} onSearch={setSearch} />
            <BalanceList leaveTypeId={leaveTypeId} search={search} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
