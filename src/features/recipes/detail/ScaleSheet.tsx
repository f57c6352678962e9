import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldResult } from '@/features/forms/fieldReaders';
import { t } from '@/i18n';
import { resolveBakedRecipe, scaleSetup, type BakeSetup } from '@/lib/bake';
import { sumFlourGrams } from '@/lib/formula';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { NumberField, type TextFieldProps } from '@/ui/TextField';

import { FormulaTotals } from '../FormulaTotals';
import { readScaleFactor, validateFactor, type ScaleInput } from './scaleReaders';

const QUICK_FACTORS = [0.5, 1, 1.5, 2, 3];

interface ScaleSheetProps {
  /** The stored weights, before any scaling. */
  setup: BakeSetup;
  factor: number;
  onChange: (factor: number) => void;
  onClose: () => void;
}

export function ScaleSheet(props: ScaleSheetProps): ReactNode {
  return (
    <Sheet title={t('recipes.scale.title')} onClose={props.onClose}>
      <ScaleForm {...props} />
    </Sheet>
  );
}

function ScaleForm({ setup, factor, onChange, onClose }: ScaleSheetProps): ReactNode {
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const [input, setInput] = useState<ScaleInput | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);

  const result: FieldResult<number> = input
    ? readScaleFactor(input, setup, formatter)
    : { value: factor };
  const previewFactor = result.error === undefined ? result.value : factor;
  const storedIngredients = resolveBakedRecipe(setup).ingredients;
  const previewIngredients = resolveBakedRecipe(scaleSetup(setup, previewFactor)).ingredients;
  const previewFlourGrams = sumFlourGrams(previewIngredients);
  const quickChoices = QUICK_FACTORS.filter(
    (value) => validateFactor(value, setup, formatter).error === undefined,
  ).map((value) => ({ value, label: t('recipes.scale.factor', { factor: formatNumber(value) }) }));

  function applyFactor(newFactor: number): void {
    onChange(newFactor);
    onClose();
  }

  function submitFactor(): void {
    if (result.error === undefined) applyFactor(result.value);
    else setIsErrorShown(true);
  }

  function bindInput(field: ScaleInput['field'], previewValue: number): Partial<TextFieldProps> {
    const isTyped = input?.field === field;
    return {
      value: isTyped ? input.text : formatNumber(previewValue),
      errorMessage: isTyped && isErrorShown ? result.error : undefined,
      onChangeText: (text) => {
        setInput({ field, text });
        setIsErrorShown(false);
      },
      returnKeyType: 'done',
      onSubmitEditing: submitFactor,
      style: layout.grow,
    };
  }

  return (
    <>
      <Card tone="muted" style={styles.preview}>
        <FormulaTotals ingredients={previewIngredients} unscaledIngredients={storedIngredients} />
      </Card>
      <ChipGroup
        isScrollable
        accessibilityLabel={t('recipes.scale.quickChoices')}
        choices={quickChoices}
        value={previewFactor}
        onChange={applyFactor}
      />
      <View style={layout.columns}>
        {previewFlourGrams > 0 && (
          <NumberField
            {...bindInput('flour', previewFlourGrams)}
            label={t('recipes.scale.flour')}
            unit={t('recipes.ingredient.gramsUnit')}
          />
        )}
        <NumberField
          {...bindInput('multiplier', previewFactor)}
          label={t('recipes.scale.multiplier')}
          unit="×"
        />
      </View>
      <Button label={t('recipes.scale.apply')} onPress={submitFactor} />
      <AppText variant="small" color="onSurfaceVariant" align="center">
        {t('recipes.scale.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ preview: { padding: 0, overflow: 'hidden' } });
