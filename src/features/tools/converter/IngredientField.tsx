import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { DENSITIES, type IngredientDensity } from '@/data/densities';
import { t } from '@/i18n';
import { searchReference } from '@/lib/referenceSearch';
import { useFormatter } from '@/state/appContext';
import { RowCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { PageBody } from '@/ui/Page';
import { ActionRow } from '@/ui/Row';
import { SearchSheet } from '@/ui/SearchSheet';
import { SelectField } from '@/ui/SelectField';
import { StatusView } from '@/ui/StatusView';

interface IngredientFieldProps {
  ingredient: IngredientDensity;
  onChange: (ingredient: IngredientDensity) => void;
}

export function IngredientField({ ingredient, onChange }: IngredientFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectIngredient(density: IngredientDensity): void {
    setIsOpen(false);
    onChange(density);
  }

  return (
    <>
      <SelectField
        label={t('tools.converter.ingredient')}
        value={ingredient.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={t('tools.converter.ingredient')}
          searchLabel={t('tools.converter.searchIngredients')}
          onClose={() => setIsOpen(false)}
        >
          {(searchText) => (
            <IngredientResults
              searchText={searchText}
              ingredient={ingredient}
              onChange={selectIngredient}
            />
          )}
        </SearchSheet>
      )}
    </>
  );
}

function IngredientResults(props: IngredientFieldProps & { searchText: string }): ReactNode {
  const { formatGrams } = useFormatter();
  const matches = searchReference(DENSITIES, props.searchText, (density) => ({
    title: density.name,
    details: density.aliases,
  }));

  if (matches.length === 0) {
    return (
      <StatusView
        icon={SearchX}
        title={t('tools.converter.noIngredient')}
        message={t('tools.converter.noIngredientMessage')}
      />
    );
  }
  return (
    <PageBody>
      <RowCard>
        {matches.map((density) => (
          <ActionRow
            key={density.name}
            title={density.name}
            description={t('tools.converter.gramsPerCup', {
              grams: formatGrams(density.gramsPerCup),
            })}
            isChecked={density === props.ingredient}
            trailing={density === props.ingredient ? <Icon source={Check} /> : null}
            onPress={() => props.onChange(density)}
          />
        ))}
      </RowCard>
    </PageBody>
  );
}
