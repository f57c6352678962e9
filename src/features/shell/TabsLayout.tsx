import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RunningTimerStrip } from '@/features/timers/RunningTimerStrip';
import { useColors } from '@/ui/useColors';

import { NavigationBar, TAB_NAMES } from './NavigationBar';

export function TabsLayout(): ReactNode {
  const { background } = useColors();

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    return (
      <View style={{ backgroundColor: background }}>
        {TAB_NAMES[state.index] !== 'timers' && <RunningTimerStrip />}
        <NavigationBar selectedIndex={state.index} navigate={navigation.navigate} />
      </View>
    );
  }

  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: background } }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
