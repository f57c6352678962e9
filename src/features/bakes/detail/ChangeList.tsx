import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { listModificationTexts, type BakeSetup } from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';

import { formatStageMinutes } from '../stageText';

interface ValueChange {
  name: string;
  /** Null for an ingredient that the recipe does not have. */
  from: string | null;
  to: string;
}

function listValueChanges(setup: BakeSetup, formatter: Formatter): ValueChange[] {
  const { snapshot, actualOvenTemp, actualStageMinutes } = setup;
  const changes: ValueChange[] = [];
  for (const modification of setup.modifications) {
    if (modification.kind !== 'weight') continue;
    const { ingredientName, fromValue, toValue } = modification;
    changes.push({
      name: ingredientName,
      from: fromValue === 0 ? null : formatter.formatGrams(fromValue),
      to: toValue === 0 ? t('bakes.leftOut') : formatter.formatGrams(toValue),
    });
  }
  if (actualOvenTemp !== null && snapshot.ovenTemp !== null) {
    changes.push({
      name: t('bakes.oven'),
      from: formatter.formatTemperature(snapshot.ovenTemp, snapshot.tempUnit),
      to: formatter.formatTemperature(actualOvenTemp, snapshot.tempUnit),
    });
  }
  for (const stage of snapshot.stages) {
    const minutes = actualStageMinutes[stage.id];
    if (minutes === undefined) continue;
    changes.push({
      name: stage.name,
      from: formatter.formatDuration(stage.minutes),
      to: formatStageMinutes(minutes, formatter),
    });
  }
  return changes;
}

/** The bake's departures from its recipe. */
export function ChangeList({ setup }: { setup: BakeSetup }): ReactNode {
  const valueChanges = listValueChanges(setup, useFormatter());
  const texts = listModificationTexts(setup.modifications);
  const isUnchanged = valueChanges.length === 0 && texts.length === 0;
  if (isUnchanged && setup.snapshot.ingredients.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('bakes.detail.changesTitle')} />
      <RowCard>
        {isUnchanged && (
          <Row>
            <AppText color="onSurfaceVariant" style={layout.grow}>
              {t('bakes.detail.noChanges')}
            </AppText>
          </Row>
        )}
        {valueChanges.map((change, index) => (
          <ValueChangeRow key={index} change={change} />
        ))}
        {texts.map((text, index) => (
          <Row key={index} fill="highlightContainer">
            <AppText variant="bodyStrong" style={layout.grow}>
              {text}
            </AppText>
          </Row>
        ))}
      </RowCard>
    </>
  );
}

function ValueChangeRow({ change: { name, from, to } }: { change: ValueChange }): ReactNode {
  const label =
    from === null
      ? t('bakes.detail.additionLabel', { name, to })
      : t('bakes.detail.changeLabel', { name, from, to });
  return (
    <Row fill="highlightContainer" accessibilityLabel={label} style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      <View style={layout.row}>
        <AppText color="onSurfaceVariant">{from ?? t('bakes.detail.added')}</AppText>
        {from !== null && <Icon source={ArrowRight} size={14} color="onSurfaceVariant" />}
        <AppText variant="number">{to}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', rowGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
