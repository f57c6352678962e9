import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { useServices } from '@/state/appContext';
import { Banner } from '@/ui/Banner';

import { useNotificationStatusStore, useNotificationSync } from './useNotificationSync';

/** Warns that a timer will not alert outside the app. Renders nothing while notifications work. */
export function NotificationBanner(): ReactNode {
  const { openSystemSettings } = useServices();
  const syncNotifications = useNotificationSync();
  const status = useNotificationStatusStore((state) => state.status);

  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message={t('timers.alerts.denied')}
        action={{ label: t('common.openSettings'), onPress: () => void openSystemSettings() }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="error"
        message={t('timers.alerts.failed')}
        action={{ label: t('common.retry'), onPress: () => void syncNotifications() }}
      />
    );
  }
  return null;
}
