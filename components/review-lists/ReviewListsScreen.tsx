import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArtDisc,
  Card,
  Icon,
  IconButton,
  List,
  Screen,
  SegmentedControl,
  Text,
  useColleagues,
  useFormat,
} from '@/components/common';
import type { ReviewList } from '@/services/api';
import { usePermission } from '@/store';
import { joinParts } from '@/utils/text';

import { ListProgress } from './ListProgress';
import { reviewListPages } from './queries';

function ReviewListCard({ list }: { list: ReviewList }) {
  const navigation = useNavigation();
  const { getName } = useColleagues();
  const { formatDateTime } = useFormat();
  return (
    <Card className="gap-3" onPress={() => navigation.navigate('ReviewList', { reviewListId: list.id })}>
      <View className="flex-row items-center gap-3">
        <ArtDisc picture={clipboard} tone="illustration" />
        <View className="flex-1">
          <Text variant="heading">{list.name}</Text>
          <Text variant="detail">{joinParts(getName(list.createdBy), formatDateTime(list.createdAt))}</Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      <ListProgress {...list} />
    </Card>
  );
}

export function ReviewListsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = usePermission('crop.manage');
  const [segment, setSegment] = useState<'open' | 'closed'>('open');
  const query = reviewListPages.usePages({ isClosed: segment === 'closed' });
  const createAction = { label: t('reviewLists.create'), onPress: () => navigation.navigate('ReviewListForm', {}) };
  return (
    <Screen
      title={t('reviewLists.title')}
      isScrollable={false}
      actions={canCreate && <IconButton {...createAction} icon="plus" />}
    >
      <SegmentedControl
        options={[
          { value: 'open', label: t('reviewLists.open') },
          { value: 'closed', label: t('reviewLists.closed') },
        ]}
        value={segment}
        onChange={setSegment}
      />
      <List
        query={query}
        items={query.currentData}
        getKey={(list) => list.id}
        renderItem={(list) => <ReviewListCard list={list} />}
        empty={{
          picture: clipboard,
          title: segment === 'open' ? t('reviewLists.noOpenLists') : t('reviewLists.noClosedLists'),
          message: canCreate ? t('reviewLists.createHint') : t('reviewLists.workerHint'),
          action: canCreate ? createAction : undefined,
        }}
      />
    </Screen>
  );
}
