import inboxTray from '@iconify-icons/fluent-emoji-flat/inbox-tray';
import outboxTray from '@iconify-icons/fluent-emoji-flat/outbox-tray';

import type { Feature } from '@/components/common';

const permission = 'organization.administer';

export const transferFeature: Feature = {
  adminRows: [
    {
      permission,
      picture: inboxTray,
      getLabel: (t) => t('transfer.import'),
      open: (navigation) => navigation.navigate('Import'),
    },
    {
      permission,
      picture: outboxTray,
      getLabel: (t) => t('transfer.export.title'),
      open: (navigation) => navigation.navigate('Export'),
    },
  ],
};
