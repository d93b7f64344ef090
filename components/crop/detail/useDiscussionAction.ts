import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useThreadSummary, type ThreadContext } from '@/components/discussions';
import { joinParts } from '@/utils/text';

import type { TileAction } from './ActionTiles';

/** The "Discussion · 3" tile of a batch or location. */
export function useDiscussionAction(context: ThreadContext): TileAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messageCount, unreadCount } = useThreadSummary(context);
  return {
    label: joinParts(t('crop.discussion'), messageCount > 0 && String(messageCount)),
    icon: 'message-text-outline',
    badgeCount: unreadCount,
    onPress: () => navigation.navigate('Discussion', context),
  };
}
