import Scaling from 'lucide-react-native/icons/scaling';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { resolveBakedRecipe, scaleSetup, type BakeSetup } from '@/lib/bake';
import { computeBakerPercentages } from '@/lib/formula';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { ValueRow } from '@/ui/ValueRow';

import { FormulaTotals } from '../FormulaTotals';
import { ScaleSheet } from './ScaleSheet';

interface IngredientsSectionProps {
  /** The stored weights, before any scaling. */
  setup: BakeSetup;
  factor: number;
  onFactorChange: (factor: number) => void;
  onEdit: () => void;
}

export function IngredientsSection(props: IngredientsSectionProps): ReactNode {
  const { setup, factor, onFactorChange } = props;
  const { formatGrams, formatNumber, formatPercent } = useFormatter();
  const [showsPercentages, setShowsPercentages] = useState(false);
  const [isScaleOpen, setIsScaleOpen] = useState(false);

  const storedIngredients = resolveBakedRecipe(setup).ingredients;
  const ingredients = resolveBakedRecipe(scaleSetup(setup, factor)).ingredients;
  // From the stored weights, so that rounding a small batch to whole grams keeps the formula.
  const percentages = showsPercentages ? computeBakerPercentages(storedIngredients) : null;
  const percentTexts = percentages?.map(formatPercent);

  return (
    <>
      <SectionHeader
        title={t('recipes.sections.ingredients')}
        trailing={
          <View style={layout.wrappingRow}>
            <Chip
              icon={Scaling}
              label={t('recipes.scale.action')}
              isSelected={factor !== 1}
              onPress={() => setIsScaleOpen(true)}
            />
            <Chip
              role="switch"
              label={t('recipes.detail.bakerPercent')}
              isSelected={showsPercentages}
              onPress={() => setShowsPercentages(!showsPercentages)}
            />
          </View>
        }
      />
      {showsPercentages && !percentages && (
        <Banner
          tone="warning"
          message={t('recipes.detail.noFlour')}
          action={{ label: t('common.edit'), onPress: props.onEdit }}
        />
      )}
      <RowCard>
        {factor !== 1 && (
          <Row fill="highlightContainer" style={styles.scaleRow}>
            <AppText variant="bodyStrong" style={layout.grow}>
              {t('recipes.scale.current', { factor: formatNumber(factor) })}
            </AppText>
            <Button
              variant="text"
              label={t('recipes.scale.reset')}
              onPress={() => onFactorChange(1)}
            />
          </Row>
        )}
        {ingredients.map((ingredient, index) => (
          <ValueRow
            key={ingredient.id}
            name={ingredient.name}
            value={formatGrams(ingredient.grams)}
            percent={percentTexts?.[index]}
          />
        ))}
        <FormulaTotals
          ingredients={ingredients}
          unscaledIngredients={storedIngredients}
          showsFlourPercent={showsPercentages}
        />
      </RowCard>
      {isScaleOpen && (
        <ScaleSheet
          setup={setup}
          factor={factor}
          onChange={onFactorChange}
          onClose={() => setIsScaleOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ scaleRow: { paddingVertical: 0 } });
