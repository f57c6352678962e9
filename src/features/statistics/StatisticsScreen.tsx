import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { buildUpgradeHref } from '@/features/tier/upgradeRoute';
import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { useIsPro } from '@/state/entitlement';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page, PageBody, PageFooter } from '@/ui/Page';
import { QueryPage } from '@/ui/QueryPage';
import { Stars } from '@/ui/Stars';
import { StatusView } from '@/ui/StatusView';

import { LockedPreview } from './LockedPreview';
import { ProStatistics } from './ProStatistics';
import { useJournalTotals } from './useJournalTotals';

export function StatisticsScreen(): ReactNode {
  const isPro = useIsPro();
  return (
    <QueryPage query={useJournalTotals()} notFoundKind="page">
      {({ bakeCount, averageRating }) => (
        <Page>
          <StackHeader label={t('statistics.label')} title={t('statistics.title')} />
          {averageRating === null ? (
            <StatusView
              icon={ChartLine}
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
              action={{
                icon: Plus,
                label: t('statistics.logBake'),
                onPress: () => router.push('/bakes/new'),
              }}
            />
          ) : (
            <>
              <PageBody>
                <TotalsCard bakeCount={bakeCount} averageRating={averageRating} />
                {isPro ? <ProStatistics /> : <LockedPreview />}
              </PageBody>
              {!isPro && <UnlockFooter />}
            </>
          )}
        </Page>
      )}
    </QueryPage>
  );
}

function UnlockFooter(): ReactNode {
  return (
    <PageFooter>
      <Button
        variant="pro"
        label={t('statistics.locked.unlock')}
        onPress={() => router.push(buildUpgradeHref('statistics'))}
      />
    </PageFooter>
  );
}

function TotalsCard(props: { bakeCount: number; averageRating: number }): ReactNode {
  const formatter = useFormatter();
  const average = formatter.formatOneDecimal(props.averageRating);
  const bakes = formatBakeCount(props.bakeCount, formatter);
  return (
    <Card
      tone="highlight"
      accessibilityLabel={t('statistics.totalsSummary', { bakes, average })}
      style={styles.totals}
    >
      <View style={styles.figure}>
        <AppText variant="label" color="onHighlightVariant">
          {t('statistics.bakesLogged')}
        </AppText>
        <AppText variant="display" color="onHighlight">
          {formatter.formatCount(props.bakeCount)}
        </AppText>
      </View>
      <View style={styles.figure}>
        <AppText variant="label" color="onHighlightVariant">
          {t('statistics.averageRating')}
        </AppText>
        <View style={layout.row}>
          <AppText variant="display" color="onHighlight">
            {average}
          </AppText>
          <Stars filledCount={1} totalCount={1} size={26} color="onHighlight" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1 },
});
