import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAppSelector, useIsOnline } from '@/store';
import { joinParts } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOutboxOpen = useRoute().name === 'Outbox';
  const isOnline = useIsOnline();
  const pendingCount = useAppSelector((state) => state.outbox.pendingEntries.length);
  const failedCount = useAppSelector((state) => state.outbox.failedEntries.length);
  const showsFailures = failedCount > 0 && !isOutboxOpen;
  if (isOnline && !showsFailures) return null;

  return (
    <View
      role="status"
      className={`min-h-12 flex-row items-center gap-2 pl-5 ${showsFailures ? 'bg-danger' : 'bg-secondary'}`}
    >
      <Icon name={showsFailures ? 'alert-circle-outline' : 'cloud-off-outline'} size={18} color="white" />
      <Text variant="detail" color="white" className="flex-1 py-1.5">
        {joinParts(
          !isOnline && t('outbox.offline'),
          showsFailures
            ? t('outbox.failedCount', { count: failedCount })
            : pendingCount > 0 && t('outbox.pendingCount', { count: pendingCount }),
        )}
      </Text>
      {pendingCount + failedCount > 0 && !isOutboxOpen && (
        <Pressable
          role="button"
          className="min-h-12 justify-center px-5 active:opacity-70"
          onPress={() => navigation.navigate('Outbox')}
        >
          <Text variant="label" color="white" className="underline">
            {t('outbox.view')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
