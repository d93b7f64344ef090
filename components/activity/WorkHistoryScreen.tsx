import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  IconButton,
  List,
  Screen,
  SectionHeader,
  SegmentedControl,
  Tag,
  Text,
  useColleagues,
  useFormat,
} from '@/components/common';
import { describeCrop, useActivityTypes, WorkHeading } from '@/components/planner';
import { api, createPagedQuery, useListRecentActivityEntriesQuery, type ActivityEntryDetail } from '@/services/api';
import { useIsOnline, usePermission, useProfile } from '@/store';
import { getDateInZone } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { EntrySheet } from './EntrySheet';
import { MINUTE_MS, parsePeriod } from './periods';
import { CACHED, useLoggedWork } from './useLoggedWork';

type Scope = 'own' | 'team';

/** A stored entry, or one that waits to be sent and has no `entry` yet. */
interface Row extends Pick<ActivityEntryDetail, 'activityTypeId' | 'start' | 'end' | 'qty'> {
  key: string;
  memberIds: string[];
  cropLabel: string;
  entry?: ActivityEntryDetail;
}

const entryPages = createPagedQuery(api.endpoints.listActivityEntries, ['Activities']);

function useRows(scope: Scope) {
  const memberId = useProfile().member.id;
  const pagedQuery = entryPages.usePages({ scope });
  const recentQuery = useListRecentActivityEntriesQuery(undefined, CACHED);
  const isOnline = useIsOnline();
  const query = scope === 'own' && !isOnline ? recentQuery : pagedQuery;
  const storedEntries = query.currentData ?? [];
  const pendingRows = useLoggedWork()
    .pendingPayloads.filter(({ input }) => scope === 'team' || input.memberIds.includes(memberId))
    .filter(({ input }) => !storedEntries.some(({ clientId }) => clientId === input.clientId))
    .map(({ input, cropLabel }): Row => ({ ...input, cropLabel, key: input.clientId }));
  const storedRows = storedEntries.map((entry): Row => ({
    ...entry,
    entry,
    key: entry.id,
    memberIds: [entry.memberId],
    cropLabel: describeCrop(entry),
  }));
  const rows = [...pendingRows, ...storedRows].sort((left, right) => Date.parse(right.start) - Date.parse(left.start));
  return { rows, query: pendingRows.length > 0 ? { ...query, currentData: rows } : query };
}

function EntryCard({ row, showsName, onPress }: { row: Row; showsName: boolean; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const { getName } = useColleagues();
  const { formatQty } = useActivityTypes();
  const { entry, memberIds } = row;
  const { start, end } = parsePeriod(row);
  const name = showsName && getName(memberIds[0]);
  return (
    <Card className="gap-2" onPress={onPress}>
      <WorkHeading
        activityTypeId={row.activityTypeId}
        titleSuffix={memberIds.length > 1 ? t('planner.peopleCount', { count: memberIds.length }) : name || undefined}
        subtitle={row.cropLabel}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail" isTabular>
          {joinParts(`${formatTime(start)}–${formatTime(end)}`, formatDuration((end - start) / MINUTE_MS))}
        </Text>
        {entry?.voidedAt ? (
          <Tag label={t('activity.void.done')} icon="cancel" />
        ) : (
          <Text variant="label">{formatQty(row.activityTypeId, row.qty)}</Text>
        )}
        {!entry && <Tag label={t('common.waitingToSend')} tone="info" icon="cloud-upload-outline" />}
        {entry?.isSafetyOutdated && (
          <Tag label={t('activity.entry.outdatedSafety')} tone="warning" icon="shield-alert" />
        )}
        {entry?.isSafetyMissing && <Tag label={t('activity.entry.missingSafety')} tone="warning" icon="shield-alert" />}
      </View>
    </Card>
  );
}

/** The work that the member, or a supervisor's team, has logged. */
export function WorkHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, timeZone } = useFormat();
  const isSupervisor = usePermission('planning.manage');
  const [scope, setScope] = useState<Scope>('own');
  const [openEntry, setOpenEntry] = useState<ActivityEntryDetail>();
  const { rows, query } = useRows(scope);
  const logWork = {
    label: t('activity.logWork'),
    icon: 'plus',
    onPress: () =>
      scope === 'team'
        ? navigation.navigate('CrewActivity', { memberIds: [] })
        : navigation.navigate('ActivityLog', {}),
  } as const;

  function renderRow(row: Row) {
    const date = getDateInZone(row.start, timeZone);
    const previous = rows[rows.indexOf(row) - 1];
    return (
      <View className="gap-2.5">
        {(!previous || getDateInZone(previous.start, timeZone) !== date) && (
          <SectionHeader title={formatDate(date, 'weekdayLong')} />
        )}
        <EntryCard row={row} showsName={scope === 'team'} onPress={row.entry && (() => setOpenEntry(row.entry))} />
      </View>
    );
  }

  return (
    <Screen title={t('activity.history.title')} actions={<IconButton {...logWork} />} isScrollable={false}>
      {isSupervisor && (
        <SegmentedControl
          value={scope}
          onChange={setScope}
          options={[
            { value: 'own', label: t('activity.history.own') },
            { value: 'team', label: t('activity.history.team') },
          ]}
        />
      )}
      <List
        query={query}
        items={rows}
        getKey={({ key }) => key}
        renderItem={renderRow}
        empty={{ picture: clipboard, title: t('activity.history.emptyTitle'), action: logWork }}
      />
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </Screen>
  );
}
