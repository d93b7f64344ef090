import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  MenuSheet,
  Notice,
  ReasonSheet,
  Screen,
  showSuccess,
  useAction,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useArchiveKnowledgeItemMutation, useRestoreKnowledgeItemMutation, type KnowledgeItem } from '@/services/api';
import { usePermission } from '@/store';

import { AcknowledgementFooter } from './AcknowledgementFooter';
import { Article } from './Article';
import { ItemView } from './ItemView';
import { useKnowledgeItems } from './useKnowledgeItems';

function AdminMenu({ item }: { item: KnowledgeItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const [openSheet, setOpenSheet] = useState<'menu' | 'archival'>();
  const [archiveItem] = useArchiveKnowledgeItemMutation();
  const [restoreItem] = useRestoreKnowledgeItemMutation();
  const params = { itemId: item.id };
  const restoring = useAction(async () => {
    await restoreItem(params).unwrap();
    showSuccess(t('knowledge.restored'));
  });
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <IconButton label={t('common.more')} icon="dots-horizontal" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={pickText(item.title)}
          onClose={closeSheet}
          actions={[
            {
              label: t('common.edit'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('KnowledgeEditor', params),
            },
            item.isSafety && {
              label: t('knowledge.readers.title'),
              icon: 'account-check-outline',
              onPress: () => navigation.navigate('KnowledgeAcknowledgements', params),
            },
            {
              label: t('knowledge.history.title'),
              icon: 'history',
              onPress: () => navigation.navigate('KnowledgeHistory', params),
            },
            item.archivedAt
              ? { label: t('common.restore'), icon: 'restore', onPress: restoring.run }
              : { label: t('common.archive'), icon: 'archive-outline', onPress: () => setOpenSheet('archival') },
          ]}
        />
      )}
      {openSheet === 'archival' && (
        <ReasonSheet
          title={t('knowledge.archiveTitle')}
          subtitle={t('knowledge.archiveHint')}
          submitLabel={t('common.archive')}
          onClose={closeSheet}
          onSubmit={async (reason) => {
            await archiveItem({ ...params, knowledgeArchivalInput: { reason } }).unwrap();
            showSuccess(t('common.archived'));
          }}
        />
      )}
    </>
  );
}

export function KnowledgeItemScreen({ route }: RouteProps<{ itemId: string }>) {
  const { t } = useTranslation();
  const canEdit = usePermission('knowledge.administer');
  const item = useKnowledgeItems().getItem(route.params.itemId);
  return (
    <Screen
      title={t('knowledge.instruction')}
      actions={canEdit && item && <AdminMenu item={item} />}
      footer={item?.isSafety && !item.archivedAt && <AcknowledgementFooter item={item} />}
    >
      {item?.archiveReason && <Notice tone="neutral" title={t('common.archived')} message={item.archiveReason} />}
      <ItemView itemId={route.params.itemId}>{(shownItem) => <Article item={shownItem} />}</ItemView>
    </Screen>
  );
}
