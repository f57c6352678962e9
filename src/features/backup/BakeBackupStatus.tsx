import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countPhotos } from '@/lib/photoBackup';
import { useIsPro } from '@/state/entitlement';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';

import { useBackupSummary } from './useBackupSummary';

/** One line about the backup of a bake's photos. Only for Pro, and only when there are photos. */
export function BakeBackupStatus({ bakeId }: { bakeId: string }): ReactNode {
  const isPro = useIsPro();
  const summary = useBackupSummary(bakeId);
  if (!isPro || !summary || countPhotos(summary.progress) === 0) return null;
  return (
    <View style={layout.row}>
      <Icon source={summary.icon} color={summary.color} />
      <AppText variant="small" color="onSurfaceVariant" style={layout.grow}>
        {summary.message}
      </AppText>
      {summary.action && <Button variant="text" {...summary.action} />}
    </View>
  );
}
