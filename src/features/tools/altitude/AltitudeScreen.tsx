import { useState, type ReactNode } from 'react';

import type { FieldResult } from '@/features/forms/fieldReaders';
import { ProGate } from '@/features/tier/gates';
import { t } from '@/i18n';
import {
  convertElevation,
  ELEVATION_FEET_RANGE,
  ELEVATION_UNITS,
  parseElevationFeet,
  type ElevationUnit,
} from '@/lib/altitude';
import type { Formatter } from '@/lib/format';
import { isInRange } from '@/lib/limits';
import { useFormatter } from '@/state/appContext';
import { useSettingsStore } from '@/state/settings';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { FormBody, FormToolbar } from '@/ui/FormBody';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page } from '@/ui/Page';
import { NumberField } from '@/ui/TextField';

import { AdjustmentCard } from './AdjustmentCard';

export function AltitudeScreen(): ReactNode {
  return (
    <ProGate feature="altitude">
      <AltitudeCalculator />
    </ProGate>
  );
}

function AltitudeCalculator(): ReactNode {
  const formatter = useFormatter();
  const prefersFahrenheit = useSettingsStore((settings) => settings.tempUnit === 'F');
  const [unit, setUnit] = useState<ElevationUnit>(prefersFahrenheit ? 'ft' : 'm');
  const [elevationText, setElevationText] = useState('');
  const reading = readElevationFeet(elevationText, unit, formatter);

  return (
    <Page>
      <StackHeader label={t('tools.altitude.label')} title={t('tools.hub.altitude.title')} />
      <FormBody>
        <AdjustmentCard elevationFeet={reading.error === undefined ? reading.value : null} />
        <NumberField
          label={t('tools.altitude.elevation')}
          // A typed unit overrides the selected one, which would then be misleading to show.
          unit={/[a-z]/i.test(elevationText) ? undefined : unit}
          value={elevationText}
          onChangeText={setElevationText}
          errorMessage={reading.error}
        />
        <ChipGroup
          accessibilityLabel={t('tools.altitude.unitLabel')}
          choices={ELEVATION_UNITS.map((value) => ({
            value,
            label: t(`tools.altitude.unitName.${value}`),
          }))}
          value={unit}
          onChange={setUnit}
        />
        <Card tone="muted" style={layout.tightStack}>
          <AppText variant="label">{t('tools.altitude.whyTitle')}</AppText>
          <AppText>{t('tools.altitude.why')}</AppText>
          <AppText variant="bodyStrong">{t('tools.altitude.advice')}</AppText>
        </Card>
      </FormBody>
      <FormToolbar />
    </Page>
  );
}

/** A blank field is valid and reads as null. */
function readElevationFeet(
  text: string,
  unit: ElevationUnit,
  { decimalSeparator, formatCount }: Formatter,
): FieldResult<number | null> {
  if (text.trim() === '') return { value: null };
  const feet = parseElevationFeet(text, unit, decimalSeparator);
  if (feet === null) return { error: t('tools.altitude.unreadable') };
  if (isInRange(feet, ELEVATION_FEET_RANGE)) return { value: feet };

  const formatLimit = (limitFeet: number): string =>
    formatCount(Math.round(convertElevation(limitFeet, 'ft', unit)));
  const { min, max } = ELEVATION_FEET_RANGE;
  return {
    error: t('tools.altitude.range', { min: formatLimit(min), max: formatLimit(max), unit }),
  };
}
