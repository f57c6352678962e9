import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { TimerRequest } from '@/lib/timer';
import { useFormatter } from '@/state/appContext';
import { borderWidths, radii, shadowOffsets, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { buildDefaultLabel } from './timerText';

const QUICK_TIMER_MINUTES = [5, 10, 15, 20, 30];

export function QuickTimers({ onStart }: { onStart: (request: TimerRequest) => void }): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {t('timers.quick.title')}
      </AppText>
      <View style={layout.row}>
        {QUICK_TIMER_MINUTES.map((minutes) => (
          <Touchable
            key={minutes}
            accessibilityLabel={t('timers.quick.start', { minutes })}
            onPress={() => onStart({ label: buildDefaultLabel(minutes, formatter), minutes })}
            shadowOffset={shadowOffsets.control}
            style={[
              styles.button,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <AppText variant="heading" numberOfLines={1}>
              {minutes}
            </AppText>
            <AppText
              variant="small"
              color="onSurfaceVariant"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t('common.duration.minutesUnit')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.thick,
    borderRadius: radii.control,
  },
});
