import { Pressable, View } from 'react-native';

import { CountBadge, Icon, Text, useIsNarrow, type Action } from '@/components/common';

export type TileAction = Required<Action> & { badgeCount?: number };

/** Three tiles to a row, or two on a narrow screen; fewer share the row's width. */
export function ActionTiles({ actions }: { actions: (TileAction | false)[] }) {
  const basisClass = useIsNarrow() ? 'basis-[45%]' : 'basis-[30%]';
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(
        (action) =>
          action && (
            <Pressable
              key={action.icon}
              role="button"
              className={`min-h-[72px] grow items-center justify-center gap-1 rounded-2xl bg-field px-1 py-2 active:opacity-70 ${basisClass}`}
              onPress={action.onPress}
            >
              <Icon name={action.icon} color="success" />
              <Text variant="captionStrong" className="text-center">
                {action.label}
              </Text>
              <CountBadge count={action.badgeCount ?? 0} className="absolute right-2 top-2" />
            </Pressable>
          ),
      )}
    </View>
  );
}
