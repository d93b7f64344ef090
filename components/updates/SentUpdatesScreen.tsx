import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, List, Screen } from '@/components/common';

import { sentUpdates } from './queries';
import { SentUpdateCard } from './SentUpdateCard';

export function SentUpdatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = sentUpdates.usePages({});
  const composeAction = { label: t('updates.compose.title'), onPress: () => navigation.navigate('ComposeUpdate') };
  return (
    <Screen
      title={t('updates.sent.title')}
      isScrollable={false}
      actions={<IconButton {...composeAction} icon="plus" />}
    >
      <List
        query={query}
        items={query.currentData}
        getKey={(update) => update.id}
        renderItem={(update) => (
          <SentUpdateCard update={update} onPress={() => navigation.navigate('SentUpdate', { updateId: update.id })} />
        )}
        empty={{
          picture: megaphone,
          title: t('updates.sent.emptyTitle'),
          message: t('updates.sent.emptyMessage'),
          action: composeAction,
        }}
      />
    </Screen>
  );
}
