import books from '@iconify-icons/fluent-emoji-flat/books';

import type { Feature, Shortcut } from '@/components/common';
import { usePrefetchPhotos } from '@/components/media';
import {
  useListAcknowledgementsQuery,
  useListCrewAcknowledgementsQuery,
  useListKnowledgeItemsQuery,
  type BriefingInput,
} from '@/services/api';
import { usePermission } from '@/store';

import { KnowledgeBankScreen } from './KnowledgeBankScreen';
import { acknowledgementKind, briefingKind } from './outboxKinds';
import { useSafetyStatus } from './useSafetyStatus';

function KnowledgeSync() {
  const { data: items = [] } = useListKnowledgeItemsQuery();
  usePrefetchPhotos(items.flatMap((item) => (item.archivedAt ? [] : item.photoKeys)));
  useListAcknowledgementsQuery();
  useListCrewAcknowledgementsQuery(undefined, { skip: !usePermission('staff.manage') });
  return null;
}

const bankShortcut: Shortcut = {
  permission: 'knowledge.read',
  picture: books,
  getLabel: (t) => t('knowledge.title'),
  open: (navigation) => navigation.navigate('KnowledgeBank'),
};

export const knowledgeFeature: Feature = {
  tab: {
    name: 'Knowledge',
    icon: 'book-open-variant',
    Screen: KnowledgeBankScreen,
    getLabel: (t) => t('knowledge.tab'),
    isVisible: ({ isNewStarter, permissions }) => isNewStarter && permissions.includes('knowledge.read'),
  },
  todayTiles: [{ ...bankShortcut, useBadgeCount: () => useSafetyStatus().outdatedItems.length }],
  profileRows: [bankShortcut],
  adminRows: [{ ...bankShortcut, permission: 'knowledge.administer' }],
  background: { permission: 'knowledge.read', Component: KnowledgeSync },
  offlineEndpoints: ['listKnowledgeItems', 'listAcknowledgements', 'listCrewAcknowledgements'],
  outboxKinds: [acknowledgementKind, briefingKind],
  outboxEditors: {
    [briefingKind.name]: (navigation, { clientId, payload }) => {
      const { itemId, memberIds } = payload as BriefingInput;
      navigation.navigate('BriefingForm', { itemId, memberIds, failedClientId: clientId });
    },
  },
  notificationTargets: {
    'knowledge.new_version': (navigation, { itemId }) =>
      navigation.navigate('KnowledgeItem', { itemId: String(itemId) }),
  },
};
