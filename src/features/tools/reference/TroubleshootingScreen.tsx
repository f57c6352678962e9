import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FREE_TROUBLE_ENTRIES,
  TROUBLE_CATEGORIES,
  TROUBLE_ENTRIES,
  type TroubleEntry,
} from '@/data/troubleshooting';
import {
  CategoryIllustration,
  ILLUSTRATION_BACKGROUNDS,
} from '@/features/photos/CategoryIllustration';
import { t } from '@/i18n';
import { useIsPro } from '@/state/entitlement';
import { radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { LockBadge } from '@/ui/LockBadge';
import { Page } from '@/ui/Page';

import { ReferenceBrowser } from './ReferenceBrowser';

export function TroubleshootingScreen(): ReactNode {
  const isPro = useIsPro();
  const counts = { count: TROUBLE_ENTRIES.length, freeCount: FREE_TROUBLE_ENTRIES.length };
  return (
    <Page>
      <StackHeader
        label={t(isPro ? 'tools.troubleshooting.label' : 'tools.troubleshooting.freeLabel', counts)}
        title={t('tools.hub.troubleshooting.title')}
      />
      <ReferenceBrowser
        entries={TROUBLE_ENTRIES}
        categories={TROUBLE_CATEGORIES.map((value) => ({
          value,
          label: t(`common.category.${value}`),
        }))}
        searchLabel={t('tools.troubleshooting.search')}
        noMatchMessage={t('tools.troubleshooting.noMatch')}
        getSearchableText={({ title, symptoms, category }) => ({
          title,
          details: `${symptoms} ${t(`common.category.${category}`)}`,
        })}
        renderEntry={(entry) => <EntryCard entry={entry} />}
      />
    </Page>
  );
}

function EntryCard({ entry }: { entry: TroubleEntry }): ReactNode {
  const isLocked = !useIsPro() && !entry.free;
  return (
    <Card
      accessibilityLabel={`${entry.title}. ${isLocked ? t('tools.locked') : entry.symptoms}`}
      onPress={() => router.push(`/troubleshooting/${entry.id}`)}
      style={styles.card}
    >
      <View style={[styles.picture, { backgroundColor: ILLUSTRATION_BACKGROUNDS[entry.category] }]}>
        <CategoryIllustration category={entry.category} />
      </View>
      <View style={layout.grow}>
        <AppText variant="rowTitle">{entry.title}</AppText>
        {!isLocked && (
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={2}>
            {entry.symptoms}
          </AppText>
        )}
      </View>
      {isLocked && <LockBadge />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  picture: { width: sizes.button, height: sizes.button, borderRadius: radii.field },
});
