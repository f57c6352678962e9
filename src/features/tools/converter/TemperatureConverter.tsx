import Diff from 'lucide-react-native/icons/diff';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import { TEMP_UNITS, type TempUnit } from '@/lib/temperature';
import { useFormatter } from '@/state/appContext';
import { useSettingsStore } from '@/state/settings';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { ChipGroup } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { NumberField } from '@/ui/TextField';

import { ConversionCard } from './ConversionCard';
import { describeTemperature, readDegrees, toggleSign } from './temperatureText';
import { UnitSelectors, type Units } from './UnitSelectors';

const COMMON_OVEN_SETTINGS: Record<TempUnit, number[]> = {
  C: [160, 180, 190, 200, 220, 230],
  F: [325, 350, 375, 400, 425, 450],
};

export function TemperatureConverter(): ReactNode {
  const formatter = useFormatter();
  const preferredUnit = useSettingsStore((settings) => settings.tempUnit);
  const [degreesText, setDegreesText] = useState('');
  const [units, setUnits] = useState<Units<TempUnit>>({
    from: preferredUnit,
    to: preferredUnit === 'C' ? 'F' : 'C',
  });

  const reading = readDegrees(degreesText, units.from, formatter.decimalSeparator);
  const degrees = reading.error === undefined ? reading.value : null;
  const conversion =
    degrees === null
      ? {
          source: t('tools.converter.conversion', {
            from: t(`tools.converter.scaleName.${units.from}`),
            to: t(`tools.converter.scaleName.${units.to}`),
          }),
          result: '–',
          unit: `°${units.to}`,
          detail: t('tools.converter.degreesPrompt'),
        }
      : describeTemperature(degrees, units, formatter);

  return (
    <>
      <ConversionCard {...conversion} />
      <NumberField
        label={t('tools.converter.degrees')}
        unit={`°${units.from}`}
        value={degreesText}
        onChangeText={setDegreesText}
        errorMessage={reading.error}
        // The first digit would otherwise replace a sign that was set before the field had focus.
        selectTextOnFocus={degrees !== null}
        leading={
          // The iOS decimal pad has no minus key.
          <IconButton
            variant="text"
            icon={Diff}
            label={t('tools.converter.toggleSign')}
            onPress={() => setDegreesText(toggleSign(degreesText))}
            style={{ marginLeft: -spacing.sm }}
          />
        }
      />
      <UnitSelectors
        choices={TEMP_UNITS.map((value) => ({
          value,
          label: t(`tools.converter.scaleName.${value}`),
        }))}
        units={units}
        getShortName={(unit) => `°${unit}`}
        onChange={setUnits}
      />
      <View style={layout.tightStack}>
        <AppText variant="label">{t('tools.converter.commonSettings')}</AppText>
        <ChipGroup
          accessibilityLabel={t('tools.converter.commonSettings')}
          choices={COMMON_OVEN_SETTINGS[units.from].map((value) => ({
            value,
            label: formatter.formatTemperature(value, units.from),
          }))}
          value={degrees}
          onChange={(value) => setDegreesText(String(value))}
        />
      </View>
    </>
  );
}
