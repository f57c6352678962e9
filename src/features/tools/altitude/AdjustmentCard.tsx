import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import {
  computeAltitudeAdjustment,
  convertElevation,
  type AltitudeAdjustment,
} from '@/lib/altitude';
import { formatFraction } from '@/lib/kitchenMeasures';
import type { NumberRange } from '@/lib/limits';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';

import { MountainRange } from './MountainRange';

export function AdjustmentCard({ elevationFeet }: { elevationFeet: number | null }): ReactNode {
  const { formatCount } = useFormatter();
  if (elevationFeet === null) {
    return (
      <Card tone="pro" style={styles.card}>
        <Message title={t('tools.altitude.promptTitle')} text={t('tools.altitude.promptMessage')} />
      </Card>
    );
  }

  const adjustment = computeAltitudeAdjustment(elevationFeet);
  return (
    <Card tone="pro" style={styles.card}>
      <AppText variant="bodyStrong" color="onPro">
        {t('tools.altitude.at', {
          feet: formatCount(elevationFeet),
          metres: formatCount(Math.round(convertElevation(elevationFeet, 'ft', 'm'))),
        })}
      </AppText>
      {adjustment ? (
        <AdjustmentGrid {...adjustment} />
      ) : (
        <Message
          title={t('tools.altitude.noAdjustment')}
          text={t('tools.altitude.noAdjustmentMessage')}
        />
      )}
    </Card>
  );
}

function Message({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <View style={[layout.tightStack, styles.message]}>
      <MountainRange />
      <AppText variant="heading" color="onPro">
        {title}
      </AppText>
      <AppText color="onPro">{text}</AppText>
    </View>
  );
}

function formatRange({ min, max }: NumberRange): string {
  return min === max ? formatFraction(min) : `${formatFraction(min)}–${formatFraction(max)}`;
}

function AdjustmentGrid(adjustment: AltitudeAdjustment): ReactNode {
  const { ovenIncrease, leaveningDecrease, sugarDecrease, liquidIncrease } = adjustment;
  return (
    <View style={styles.grid}>
      <Figure
        label={t('tools.altitude.oven')}
        value={t('tools.altitude.ovenFahrenheit', { degrees: ovenIncrease.F })}
        detail={t('tools.altitude.ovenCelsius', { degrees: ovenIncrease.C })}
      />
      <Figure
        label={t('tools.altitude.leavening')}
        value={t('tools.altitude.teaspoons', { amount: formatRange(leaveningDecrease) })}
        detail={t('tools.altitude.lessPerTeaspoon')}
      />
      <Figure
        label={t('tools.altitude.sugar')}
        value={t('tools.altitude.tablespoons', { amount: sugarDecrease })}
        detail={t('tools.altitude.lessPerCup')}
      />
      <Figure
        label={t('tools.altitude.liquid')}
        value={t('tools.altitude.tablespoons', { amount: formatRange(liquidIncrease) })}
        detail={t('tools.altitude.morePerCup')}
      />
    </View>
  );
}

function Figure(props: { label: string; value: string; detail: string }): ReactNode {
  const { label, value, detail } = props;
  return (
    <View accessible accessibilityLabel={`${label}: ${value} ${detail}`} style={styles.figure}>
      <AppText variant="label" color="onPro">
        {label}
      </AppText>
      <AppText variant="heading" color="onPro">
        {value}
      </AppText>
      <AppText variant="small" color="onPro">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the grid state, so that the field below stays still while the baker types.
  card: { minHeight: 206, gap: spacing.md, marginBottom: spacing.xs },
  message: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, flexBasis: '40%' },
});
