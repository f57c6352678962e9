import { useQueryClient } from '@tanstack/react-query';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { preloadLog } from '@/features/bakes/log/logQuery';
import { RunningTimerStrip } from '@/features/timers/RunningTimerStrip';
import { useDatabase } from '@/state/appContext';
import { useColors } from '@/ui/useColors';

import { NavigationBar, TAB_NAMES } from './NavigationBar';

export function TabsLayout(): ReactNode {
  const { background } = useColors();
  const queryClient = useQueryClient();
  const database = useDatabase();

  // This effect runs after the first tab's, so that tab's queries stay ahead in the queue.
  useEffect(() => void preloadLog(queryClient, database), [database, queryClient]);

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
