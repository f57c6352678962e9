import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { t } from '@/i18n';
import { countPhotos, type BackupProgress } from '@/lib/photoBackup';
import { useFormatter } from '@/state/appContext';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { LockBadge } from '@/ui/LockBadge';
import { Row } from '@/ui/Row';
import { RowText } from '@/ui/RowText';
import { useColors } from '@/ui/useColors';

import type { BackupStatus } from './backupStatus';
import { useBackupSummary } from './useBackupSummary';

const KINDS_WITH_PROGRESS: BackupStatus['kind'][] = [
  'uploading',
  'offline',
  'failed',
  'full',
  'missing',
];

export function BackupSection(): ReactNode {
  const summary = useBackupSummary(null);
  if (!summary) return null;
  const { kind, action } = summary;
  return (
    <RowCard>
      <Row>
        <Icon source={summary.icon} color={summary.color} />
        <RowText title={t('backup.title')} description={summary.message} />
        {action && <Button variant="text" {...action} />}
        {(kind === 'locked' || kind === 'lapsed') && <LockBadge />}
      </Row>
      {KINDS_WITH_PROGRESS.includes(kind) && <ProgressRow progress={summary.progress} />}
    </RowCard>
  );
}

function ProgressRow({ progress }: { progress: BackupProgress }): ReactNode {
  const colors = useColors();
  const { formatCount } = useFormatter();
  const photoCount = countPhotos(progress);
  const label = t('backup.progress', {
    uploaded: formatCount(progress.uploadedCount),
    total: formatCount(photoCount),
  });
  return (
    <Row accessibilityLabel={label}>
      <View style={styles.barFrame}>
        <ProgressBar
          animatedValue={progress.uploadedCount / photoCount}
          color={colors.pro}
          style={styles.bar}
        />
      </View>
      <AppText variant="numberSmall" color="onSurfaceVariant" style={layout.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  barFrame: { flex: 1, minWidth: '25%', height: spacing.sm },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
