import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { readMinutes, readOvenTemp, type FieldResult } from '@/features/forms/fieldReaders';
import { t } from '@/i18n';
import { ACTUAL_MINUTES_RANGE } from '@/lib/limits';
import { toDurationText } from '@/lib/quantity';
import type { Ingredient, RecipeSnapshot, Stage } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { DEFAULT_MAX_FONT_SCALE } from '@/theme';
import { DurationField } from '@/ui/DurationField';
import { NumberField } from '@/ui/TextField';

import type { BakeFormControl } from './bakeFormValues';
import { readActualGrams } from './bakeSchema';
import { MeasurementRow } from './MeasurementRow';

const NUMBER_FIELD_WIDTH = 104;
const DURATION_FIELD_WIDTH = 168;
const NO_BREAK_SPACE = '\u00a0';

interface FieldProps {
  control: BakeFormControl;
  isPastSnapshot: boolean;
}

/** Widens a field with the system text size, and fills a line that it has to itself. */
function useFieldSize(width: number): ViewStyle {
  const fontScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);
  return { width: width * Math.max(fontScale, 1), maxWidth: '100%', flexGrow: 1 };
}

/** Returns "Recipe says 350 g", after `zeroText` for a value of 0, or null when nothing changed. */
function describeChange(
  result: FieldResult<number | null>,
  recipe: { value: number; text: string; isPastSnapshot: boolean },
  zeroText?: string,
): string | null {
  const value = result.error === undefined ? result.value : undefined;
  if (value === recipe.value) return null;
  const key = recipe.isPastSnapshot ? 'bakes.editor.recipeSaid' : 'bakes.editor.recipeSays';
  const recipeText = t(key, { value: recipe.text.replaceAll(' ', NO_BREAK_SPACE) });
  return value === 0 ? `${zeroText} · ${recipeText}` : recipeText;
}

interface NumberRowProps {
  control: BakeFormControl;
  fieldName: `weights.${number}` | 'ovenTemp';
  name: string;
  label: string;
  unit: string;
  placeholder?: string;
  /** The field text that Reset returns to. */
  recipeText: string;
  getChangeText: (text: string) => string | null;
}

function NumberRow(props: NumberRowProps): ReactNode {
  const { field, fieldState } = useController({ control: props.control, name: props.fieldName });
  const { ref, value, onChange } = field;
  const changeText = props.getChangeText(value);
  return (
    <MeasurementRow
      name={props.name}
      changeText={changeText}
      errorMessage={fieldState.error?.message}
      onReset={() => onChange(props.recipeText)}
    >
      <NumberField
        ref={ref}
        label={props.label}
        isLabelHidden
        unit={props.unit}
        placeholder={props.placeholder}
        value={value}
        onChangeText={onChange}
        isEmphasized={changeText !== null}
        isInvalid={fieldState.invalid}
        style={useFieldSize(NUMBER_FIELD_WIDTH)}
      />
    </MeasurementRow>
  );
}

export function WeightField(
  props: FieldProps & { ingredient: Ingredient; index: number },
): ReactNode {
  const { control, isPastSnapshot, ingredient, index } = props;
  const { decimalSeparator, formatGrams, formatNumber } = useFormatter();
  const recipe = { value: ingredient.grams, text: formatGrams(ingredient.grams), isPastSnapshot };
  return (
    <NumberRow
      control={control}
      fieldName={`weights.${index}`}
      name={ingredient.name}
      label={t('bakes.editor.gramsLabel', { name: ingredient.name })}
      unit={t('bakes.editor.gramsUnit')}
      recipeText={formatNumber(ingredient.grams)}
      getChangeText={(text) =>
        describeChange(readActualGrams(text, decimalSeparator), recipe, t('bakes.leftOut'))
      }
    />
  );
}

export function OvenField(props: FieldProps & { snapshot: RecipeSnapshot }): ReactNode {
  const { control, isPastSnapshot } = props;
  const { ovenTemp, tempUnit } = props.snapshot;
  const { decimalSeparator, formatNumber, formatTemperature } = useFormatter();
  const recipeText = ovenTemp === null ? '' : formatNumber(ovenTemp);

  function getChangeText(text: string): string | null {
    // A blank field means the recipe's temperature, which the placeholder shows.
    if (ovenTemp === null || text.trim() === '') return null;
    return describeChange(readOvenTemp(text, tempUnit, decimalSeparator), {
      value: ovenTemp,
      text: formatTemperature(ovenTemp, tempUnit),
      isPastSnapshot,
    });
  }

  return (
    <NumberRow
      control={control}
      fieldName="ovenTemp"
      name={t('bakes.oven')}
      label={t('bakes.editor.ovenLabel')}
      unit={`°${tempUnit}`}
      placeholder={recipeText}
      recipeText={recipeText}
      getChangeText={getChangeText}
    />
  );
}

export function StageField(props: FieldProps & { stage: Stage; index: number }): ReactNode {
  const { control, isPastSnapshot, stage, index } = props;
  const { decimalSeparator, formatDuration } = useFormatter();
  const { field, fieldState } = useController({ control, name: `durations.${index}` });
  const { ref, value, onChange } = field;
  const changeText = describeChange(
    readMinutes(value, ACTUAL_MINUTES_RANGE, decimalSeparator),
    { value: stage.minutes, text: formatDuration(stage.minutes), isPastSnapshot },
    t('bakes.skipped'),
  );
  return (
    <MeasurementRow
      name={stage.name}
      changeText={changeText}
      errorMessage={fieldState.error?.message}
      onReset={() => onChange(toDurationText(stage.minutes))}
    >
      <DurationField
        ref={ref}
        label={stage.name}
        value={value}
        onChange={onChange}
        isEmphasized={changeText !== null}
        style={useFieldSize(DURATION_FIELD_WIDTH)}
      />
    </MeasurementRow>
  );
}
