import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import {
  compareBakes,
  getSideRole,
  selectBetterBake,
  toBakeValues,
  type BakePair,
} from '@/lib/compare';
import { useFormatter } from '@/state/appContext';
import { Banner } from '@/ui/Banner';
import { Button, IconButton } from '@/ui/Button';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page, PageBody, PageFooter } from '@/ui/Page';

import { AnswerCard } from './AnswerCard';
import { BakePickerSheet } from './BakePickerSheet';
import { IngredientTable } from './IngredientTable';
import type { LoadedPair } from './loadComparison';
import { ModificationTable } from './ModificationTable';
import { NotesCard } from './NotesCard';
import { ProcessTable } from './ProcessTable';
import { SideCard } from './SideCard';
import { OTHER_SIDE, SIDES, type Side } from './sides';

function showPair({ baseline, target }: BakePair<Bake>): void {
  router.setParams({ baselineId: baseline.id, targetId: target.id });
}

export function ComparisonPage({ recipe, pair, defaultPair, isFallback }: LoadedPair): ReactNode {
  const { formatDay } = useFormatter();
  const [pickerSide, setPickerSide] = useState<Side | null>(null);

  const values = { baseline: toBakeValues(pair.baseline), target: toBakeValues(pair.target) };
  const comparison = compareBakes(values.baseline, values.target);
  const targetRole = getSideRole(pair.target, pair.baseline, defaultPair);
  const labels = {
    baseline: t(`compare.role.${getSideRole(pair.baseline, pair.target, defaultPair)}`),
    target: t(`compare.role.${targetRole}`),
  };
  const betterBake = selectBetterBake(pair);
  const isLatestNewBest = defaultPair.target.rating > defaultPair.baseline.rating;

  function swapSides(): void {
    showPair({ baseline: pair.target, target: pair.baseline });
  }

  function selectBake(side: Side, bake: Bake): void {
    if (bake.id === pair[OTHER_SIDE[side]].id) swapSides();
    else showPair({ ...pair, [side]: bake });
  }

  return (
    <Page>
      <StackHeader
        label={t('compare.title')}
        title={recipe.name}
        trailing={
          <IconButton icon={ArrowLeftRight} label={t('compare.swap')} onPress={swapSides} />
        }
      />
      <PageBody>
        {isFallback && <Banner message={t('compare.state.deletedBake')} />}
        <View style={layout.columns}>
          {SIDES.map((side) => (
            <SideCard
              key={side}
              bake={pair[side]}
              label={labels[side]}
              isNewBest={isLatestNewBest && pair[side].id === defaultPair.target.id}
              onChoose={() => setPickerSide(side)}
            />
          ))}
        </View>
        <AnswerCard comparison={comparison} targetRole={targetRole} />
        {/* The key replays the highlights and closes unchanged rows for a new pair. */}
        <Fragment key={`${pair.baseline.id} ${pair.target.id}`}>
          <IngredientTable comparison={comparison} labels={labels} />
          <ProcessTable comparison={comparison} labels={labels} values={values} />
          <ModificationTable comparison={comparison} labels={labels} />
        </Fragment>
        <View style={layout.columns}>
          {SIDES.map((side) => (
            <NotesCard key={side} bake={pair[side]} sideLabel={labels[side]} />
          ))}
        </View>
      </PageBody>
      <PageFooter>
        <Button
          icon={Repeat}
          label={
            betterBake.id === selectBetterBake(defaultPair).id
              ? t('compare.bakeBestAgain')
              : t('compare.bakeDayAgain', { day: formatDay(betterBake.bakedAt) })
          }
          onPress={() => router.push(`/recipes/${recipe.id}?sourceBakeId=${betterBake.id}`)}
        />
      </PageFooter>
      {pickerSide && (
        <BakePickerSheet
          recipeId={recipe.id}
          selectedId={pair[pickerSide].id}
          otherSideId={pair[OTHER_SIDE[pickerSide]].id}
          onSelect={(bake) => selectBake(pickerSide, bake)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </Page>
  );
}
