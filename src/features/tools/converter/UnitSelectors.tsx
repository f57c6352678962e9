import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { IconButton } from '@/ui/Button';
import type { Choice } from '@/ui/Chip';
import { ChoiceSheet } from '@/ui/ChoiceSheet';
import { playSelectionHaptic } from '@/ui/haptics';
import { layout } from '@/ui/layout';
import { SelectField } from '@/ui/SelectField';

export interface Units<Unit> {
  from: Unit;
  to: Unit;
}

type Side = 'from' | 'to';

interface UnitSelectorsProps<Unit> {
  choices: Choice<Unit>[];
  units: Units<Unit>;
  /** Returns the text that fits a half-width field. */
  getShortName: (unit: Unit) => string;
  onChange: (units: Units<Unit>) => void;
}

export function UnitSelectors<Unit>(props: UnitSelectorsProps<Unit>): ReactNode {
  const { choices, units, getShortName, onChange } = props;
  const [openSide, setOpenSide] = useState<Side | null>(null);

  function swapUnits(): void {
    playSelectionHaptic();
    onChange({ from: units.to, to: units.from });
  }

  function selectUnit(side: Side, unit: Unit): void {
    const otherUnit = side === 'from' ? units.to : units.from;
    if (unit === otherUnit) swapUnits();
    else onChange({ ...units, [side]: unit });
  }

  function renderField(side: Side): ReactNode {
    return (
      <SelectField
        label={t(`tools.converter.${side}`)}
        value={getShortName(units[side])}
        onPress={() => setOpenSide(side)}
        style={layout.grow}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderField('from')}
      <IconButton
        icon={ArrowLeftRight}
        label={t('tools.converter.swap')}
        onPress={swapUnits}
        style={styles.swap}
      />
      {renderField('to')}
      {openSide && (
        <ChoiceSheet
          title={t(`tools.converter.${openSide}Title`)}
          choices={choices}
          value={units[openSide]}
          onChange={(unit) => selectUnit(openSide, unit)}
          onClose={() => setOpenSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  swap: { width: sizes.field, height: sizes.field },
});
