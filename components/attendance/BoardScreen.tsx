import sunrise from '@iconify-icons/fluent-emoji-flat/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBoardRoom } from '@/components/clock';
import {
  Chip,
  ChipRow,
  Columns,
  IconButton,
  List,
  Notice,
  Screen,
  StatTile,
  useAction,
  useAreas,
  useFormat,
  useServices,
} from '@/components/common';
import { useGetBoardQuery, type OnSiteBoard } from '@/services/api';
import { useProfile } from '@/store';

import { AttentionList } from './AttentionList';
import { groupAbsentMembers, groupByArea } from './groups';
import { MemberRow } from './MemberRow';
import { renderRollCall } from './renderRollCall';

function Totals({ board }: { board: OnSiteBoard }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { modules } = useProfile().organization;
  return (
    <Columns>
      <StatTile tone="success" label={t('attendance.title')} value={formatNumber(board.onSite.length)} />
      {modules.includes('planning') && (
        <StatTile tone="warning" label={t('attendance.notIn')} value={formatNumber(board.notIn.length)} />
      )}
      {modules.includes('leave') && (
        <StatTile tone="info" label={t('attendance.onLeave')} value={formatNumber(board.onLeave.length)} />
      )}
    </Columns>
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { getAreaName } = useAreas();
  const { documents } = useServices().adapters;
  const { organization } = useProfile();
  const query = useGetBoardQuery(undefined, useBoardRoom());
  const [selectedKey, setSelectedKey] = useState<string>();
  const board = query.currentData;
  const areaGroups = board ? groupByArea(board, getAreaName) : [];
  const groups = board ? [...areaGroups, ...groupAbsentMembers(board)] : [];
  const selectedGroup = groups.find(({ key }) => key === selectedKey) ?? groups[0];
  const printing = useAction(
    () => board && documents.print(renderRollCall(board, areaGroups, organization.name, format)),
  );

  const header = board && (
    <>
      {query.isError && (
        <Notice icon="history" message={t('attendance.asOf', { time: format.formatDateTime(board.generatedAt) })} />
      )}
      <Totals board={board} />
      <AttentionList board={board} />
      <View className="-mb-2 mt-1">
        <ChipRow>
          {groups.map((group) => (
            <Chip
              key={group.key}
              role="radio"
              label={`${group.title} ${format.formatNumber(group.members.length)}`}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedKey(group.key)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );

  return (
    <Screen
      title={t('attendance.title')}
      isScrollable={false}
      actions={
        <IconButton
          label={t('attendance.rollCall.print')}
          icon="printer-outline"
          isDisabled={!board}
          onPress={printing.run}
        />
      }
    >
      <List
        query={query}
        items={selectedGroup?.members}
        getKey={(member) => member.memberId}
        renderItem={(member) => <MemberRow member={member} generatedAt={board?.generatedAt ?? ''} />}
        separator="line"
        skeleton="detail"
        header={header}
        empty={{ picture: sunrise, title: t('attendance.emptyTitle'), message: t('attendance.emptyMessage') }}
      />
    </Screen>
  );
}
