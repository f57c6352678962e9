import { useState, type ReactNode } from 'react';

import { findRatingHistory, listTopRecipes, readMonthlyPeriod } from '@/db/statistics';
import { t } from '@/i18n';
import { toCalendarDay } from '@/lib/calendar';
import { useServices } from '@/state/appContext';
import { useDatabaseQuery } from '@/state/queries';
import { Banner } from '@/ui/Banner';
import { LoadingView } from '@/ui/StatusView';

import { MonthlySection } from './MonthlySection';
import { RatingSection } from './RatingSection';
import { TopRecipesSection } from './TopRecipesSection';

export function ProStatistics(): ReactNode {
  const today = toCalendarDay(useServices().clock.getNow());
  const [recipeId, setRecipeId] = useState<string | null>(null);
  const [periodIndex, setPeriodIndex] = useState(0);
  const query = useDatabaseQuery(
    ['journal', 'statistics', 'charts', recipeId, today, periodIndex],
    async (database) => ({
      history: await findRatingHistory(database, recipeId),
      period: await readMonthlyPeriod(database, today, periodIndex),
      topRecipes: await listTopRecipes(database),
    }),
    { keepsPreviousData: true },
  );

  if (query.isError) {
    return (
      <Banner
        tone="error"
        message={t('statistics.chartsError')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (!query.data) return <LoadingView />;
  return (
    <>
      <RatingSection history={query.data.history} onSelectRecipe={setRecipeId} />
      <MonthlySection period={query.data.period} onSelectPeriod={setPeriodIndex} />
      <TopRecipesSection recipes={query.data.topRecipes} />
    </>
  );
}
