import { useState, type ReactNode } from 'react';

import { DEFAULT_DENSITY } from '@/data/densities';
import { t } from '@/i18n';
import { formatFraction } from '@/lib/kitchenMeasures';
import {
  isMassMeasure,
  needsDensity,
  VOLUME_UNITS,
  WEIGHT_UNITS,
  type MeasureUnit,
} from '@/lib/measures';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { NumberField } from '@/ui/TextField';

import { ConversionCard } from './ConversionCard';
import { FractionChips } from './FractionChips';
import { IngredientField } from './IngredientField';
import { describeConversion, readAmount } from './measureText';
import { UnitSelectors, type Units } from './UnitSelectors';

function getUnitSymbol(unit: MeasureUnit): string {
  return t(`tools.converter.unit.${unit}`);
}

export function MeasureConverter(): ReactNode {
  const formatter = useFormatter();
  const [amountText, setAmountText] = useState('');
  const [units, setUnits] = useState<Units<MeasureUnit>>({ from: 'cup', to: 'g' });
  const [ingredient, setIngredient] = useState(DEFAULT_DENSITY);

  const reading = readAmount(amountText, units.from, formatter);
  const amount = reading.error === undefined ? reading.value : null;
  const conversion =
    amount === null
      ? {
          source: t('tools.converter.conversion', {
            from: t(`tools.converter.unitName.${units.from}`),
            to: t(`tools.converter.unitName.${units.to}`).toLowerCase(),
          }),
          result: '–',
          unit: getUnitSymbol(units.to),
          detail: t('tools.converter.amountPrompt'),
        }
      : describeConversion({ amount, unit: units.from }, units.to, ingredient, formatter);

  return (
    <>
      <ConversionCard {...conversion} />
      <NumberField
        label={t('tools.converter.amount')}
        unit={getUnitSymbol(units.from)}
        value={amountText}
        onChangeText={setAmountText}
        errorMessage={reading.error}
      />
      <FractionChips
        onSelect={(fraction) => setAmountText(formatFraction(Math.floor(amount ?? 0) + fraction))}
      />
      <UnitSelectors
        choices={[...WEIGHT_UNITS, ...VOLUME_UNITS].map((value) => ({
          value,
          label: t(`tools.converter.unitName.${value}`),
        }))}
        units={units}
        getShortName={getUnitSymbol}
        onChange={setUnits}
      />
      {needsDensity(units.from, units.to) && (
        <IngredientField ingredient={ingredient} onChange={setIngredient} />
      )}
      {!(isMassMeasure(units.from) && isMassMeasure(units.to)) && (
        <AppText variant="small" color="onSurfaceVariant">
          {t('tools.converter.volumeNote')}
        </AppText>
      )}
    </>
  );
}
