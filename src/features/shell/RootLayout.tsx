import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PhotoBackupRunner } from '@/features/backup/PhotoBackupRunner';
import { PhotoFileCleanup } from '@/features/photos/PhotoFileCleanup';
import { EntitlementSync } from '@/features/pro/EntitlementSync';
import { TimerMonitor } from '@/features/timers/TimerMonitor';
import { useColors } from '@/ui/useColors';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      <TimerMonitor />
      <EntitlementSync />
      <PhotoBackupRunner />
      <PhotoFileCleanup />
    </>
  );
}
