import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, Icon, TAB_BAR_HEIGHT, Text, type Tab } from '@/components/common';
import { useProfile } from '@/store';

import { features } from './features';

const Tabs = createBottomTabNavigator();
const allTabs = features.flatMap((feature) => feature.tab ?? []);

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const label = tab.getLabel(t);
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? t('common.withUnread', { label, count: badgeCount }) : label}
      className="flex-1 items-center justify-end pb-2 active:opacity-70"
      style={{ height: TAB_BAR_HEIGHT }}
      onPress={onPress}
    >
      <View
        className={
          isActive
            ? 'h-[54px] w-[54px] shrink-0 items-center justify-center rounded-full border-4 border-tab-bar bg-accent'
            : 'pb-1.5'
        }
      >
        <Icon name={tab.icon} color={isActive ? 'ink' : 'tab-label'} />
        <CountBadge count={badgeCount} className="absolute -right-3 -top-1.5" />
      </View>
      <Text
        variant="tab"
        color={isActive ? 'white' : 'tab-label'}
        numberOfLines={1}
        allowFontScaling={false}
        className="shrink-0"
      >
        {label}
      </Text>
    </Pressable>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="tab-bar"
      role="tablist"
      className="absolute inset-x-0 bottom-0 flex-row rounded-t-3xl bg-tab-bar px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {state.routes.map((route, index) => {
        const tab = allTabs.find(({ name }) => name === route.name);
        return (
          tab && (
            <TabButton
              key={route.key}
              tab={tab}
              isActive={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          )
        );
      })}
    </View>
  );
}

export function HomeTabs() {
  const profile = useProfile();
  const tabs = allTabs.filter((tab) => tab.isVisible(profile));
  return (
    <Tabs.Navigator
      initialRouteName={tabs.find((tab) => tab.isHome)?.name}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} component={tab.Screen} />
      ))}
    </Tabs.Navigator>
  );
}
