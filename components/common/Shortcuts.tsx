import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '@/store';

import { ArtDisc } from './Art';
import { Card } from './Card';
import type { Shortcut } from './feature';
import { ListRow } from './ListRow';
import { useServices } from './services';
import { CountBadge } from './Tag';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

/** Returns the features' shortcuts of one kind that the member may use. */
export function useShortcuts(kind: 'todayTiles' | 'profileRows' | 'adminRows'): Shortcut[] {
  const { permissions } = useProfile();
  // The list of features never changes, so the hooks run in the same order on every render.
  return useServices()
    .features.flatMap((feature) => feature[kind] ?? [])
    .filter((shortcut) => (shortcut.useIsVisible?.() ?? true) && permissions.includes(shortcut.permission));
}

export function ShortcutRow({ shortcut }: { shortcut: Shortcut }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={shortcut.getLabel(t)}
      leading={<ArtDisc picture={shortcut.picture} size={40} />}
      onPress={() => shortcut.open(navigation)}
    />
  );
}

function ShortcutTile({ shortcut, isWide }: { shortcut: Shortcut; isWide: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badgeCount = shortcut.useBadgeCount?.() ?? 0;
  return (
    <Card
      className={`items-center ${isWide ? 'w-full flex-row gap-3' : 'grow basis-2/5 gap-2'}`}
      onPress={() => shortcut.open(navigation)}
    >
      <ArtDisc picture={shortcut.picture} size={isWide ? 48 : 60} />
      <Text variant="heading" className={isWide ? 'flex-1' : 'text-center'}>
        {shortcut.getLabel(t)}
      </Text>
      <CountBadge count={badgeCount} className="absolute right-3 top-3" />
    </Card>
  );
}

export function ShortcutTiles({ shortcuts }: { shortcuts: Shortcut[] }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const pairedCount = isNarrow ? 0 : shortcuts.length - (shortcuts.length % 2);
  return (
    <View className="flex-row flex-wrap gap-3">
      {shortcuts.map((shortcut, index) => (
        <ShortcutTile key={shortcut.getLabel(t)} shortcut={shortcut} isWide={index >= pairedCount} />
      ))}
    </View>
  );
}
