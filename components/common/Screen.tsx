import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { colors, TAB_BAR_HEIGHT } from './theme';

export interface ScreenProps {
  title?: string;
  /** Round buttons at the right: one on a pushed screen, up to two on a tab. */
  actions?: ReactNode;
  /** Replaces the title row. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a List or scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

function useIsTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the space that scrolling content needs to clear the tab bar and the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + (useIsTab() ? TAB_BAR_HEIGHT + 36 : 20);
}

export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      onRefresh={handleRefresh}
    />
  );
}

function Header({ title, actions }: Pick<ScreenProps, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsTab()) {
    return (
      <View className="min-h-[72px] flex-row items-center gap-3 px-5 py-3">
        <Text role="heading" variant="display" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View className="min-h-[72px] flex-row items-center gap-2 px-4 py-3">
      <View className="w-12">
        {navigation.canGoBack() && (
          <IconButton label={t('common.back')} icon="chevron-left" onPress={() => navigation.goBack()} />
        )}
      </View>
      <Text role="heading" variant="header" numberOfLines={3} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-12 flex-row gap-2">{actions}</View>
    </View>
  );
}

/** The frame of every screen: safe areas, offline banner, header, 20-point gutter and keyboard handling. */
export function Screen({ title, actions, header, footer, isScrollable = true, onRefresh, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View testID="screen" className="flex-1 bg-white" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      {header ?? <Header title={title} actions={actions} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingBottom }}
          bottomOffset={footerHeight + 32}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1 gap-3 px-5">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView testID="keyboard-footer" offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-white px-5 pt-3"
            style={{ paddingBottom: paddingBottom - 4 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
