import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard, Screen, SectionHeader, ShortcutRow, useShortcuts } from '@/components/common';
import type { Permission } from '@/store';

const sectionNames = ['organization', 'time', 'work', 'crop'] as const;
const sectionsByPermission: Partial<Record<Permission, (typeof sectionNames)[number]>> = {
  'updates.send': 'work',
  'time.administer': 'time',
  'leave.administer': 'time',
  'planning.administer': 'work',
  'planning.manage': 'work',
  'knowledge.administer': 'work',
  'crop.administer': 'crop',
  'crop.manage': 'crop',
  'products.manage': 'crop',
};

export function AdminScreen() {
  const { t } = useTranslation();
  const shortcuts = useShortcuts('adminRows');
  return (
    <Screen title={t('admin.title')}>
      {sectionNames.map((name) => {
        const rows = shortcuts.filter(
          (shortcut) => (sectionsByPermission[shortcut.permission] ?? 'organization') === name,
        );
        if (rows.length === 0) return null;
        return (
          <Fragment key={name}>
            <SectionHeader title={t(`admin.sections.${name}`)} />
            <RowCard>
              {rows.map((shortcut) => (
                <ShortcutRow key={shortcut.getLabel(t)} shortcut={shortcut} />
              ))}
            </RowCard>
          </Fragment>
        );
      })}
    </Screen>
  );
}
