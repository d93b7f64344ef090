import checkMarkButton from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import safetyVest from '@iconify-icons/fluent-emoji-flat/safety-vest';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  List,
  ListRow,
  ProgressBar,
  Screen,
  SegmentedControl,
  Text,
  useColleagues,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useListItemAcknowledgementsQuery, type Acknowledgement } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useKnowledgeItems } from './useKnowledgeItems';

/** Who has acknowledged an item's current version, and who has not. */
export function AcknowledgementsScreen({ route }: RouteProps<{ itemId: string }>) {
  const { t } = useTranslation();
  const { pickText, formatDateTime } = useFormat();
  const { activeColleagues } = useColleagues();
  const item = useKnowledgeItems().getItem(route.params.itemId);
  const query = useListItemAcknowledgementsQuery(route.params);
  const [segment, setSegment] = useState<'missing' | 'done'>('missing');

  const latestByMemberId = new Map(query.currentData?.map((latest) => [latest.memberId, latest]));
  const isCurrent = (memberId: string) => latestByMemberId.get(memberId)?.version === item?.version;
  const done = activeColleagues.filter(({ id }) => isCurrent(id));
  const missing = activeColleagues.filter(({ id }) => !isCurrent(id));
  const total = activeColleagues.length;

  function describeAcknowledgement(latest: Acknowledgement | undefined) {
    if (!latest) return t('knowledge.readers.never');
    if (latest.version !== item?.version) return t('knowledge.readers.earlierVersion', { version: latest.version });
    const isBriefing = latest.enteredBy !== latest.memberId;
    return joinParts(formatDateTime(latest.at), isBriefing && t('knowledge.briefedBy', { name: latest.enteredByName }));
  }

  const header = item && query.currentData && (
    <>
      <Card className="gap-2">
        <Text variant="heading">{pickText(item.title)}</Text>
        <ProgressBar value={done.length} total={total} />
        <Text variant="detail">
          {t('knowledge.readers.progress', { doneCount: done.length, total, version: item.version })}
        </Text>
      </Card>
      <SegmentedControl
        value={segment}
        onChange={setSegment}
        options={[
          { value: 'missing', label: t('knowledge.readers.missing', { total: missing.length }) },
          { value: 'done', label: t('knowledge.readers.done', { total: done.length }) },
        ]}
      />
    </>
  );
  return (
    <Screen title={t('knowledge.readers.title')} isScrollable={false}>
      <List
        query={query}
        header={header}
        separator="line"
        items={segment === 'done' ? done : missing}
        getKey={({ id }) => id}
        empty={
          segment === 'done'
            ? { picture: safetyVest, title: t('knowledge.readers.nobody') }
            : { picture: checkMarkButton, title: t('knowledge.readers.everyone') }
        }
        renderItem={({ id, displayName }) => (
          <ListRow
            title={displayName}
            subtitle={describeAcknowledgement(latestByMemberId.get(id))}
            leading={<Avatar name={displayName} />}
          />
        )}
      />
    </Screen>
  );
}
