import { useTranslation } from 'react-i18next';

import { RowCard, Screen, ShortcutRow, useShortcuts } from '@/components/common';

export function AdminScreen() {
  const { t } = useTranslation();
  const shortcuts = useShortcuts('adminRows');
  return (
    <Screen title={t('admin.title')}>
      <RowCard>
        {shortcuts.map((shortcut) => (
          <ShortcutRow key={shortcut.getLabel(t)} shortcut={shortcut} />
        ))}
      </RowCard>
    </Screen>
  );
}
