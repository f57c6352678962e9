import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUBSTITUTION_CATEGORIES, SUBSTITUTIONS, type Substitution } from '@/data/substitutions';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { StackHeader } from '@/ui/Headers';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Page } from '@/ui/Page';
import { useColors } from '@/ui/useColors';

import { ReferenceBrowser } from './ReferenceBrowser';

export function SubstitutionsScreen(): ReactNode {
  return (
    <Page>
      <StackHeader
        label={t('tools.substitutions.label', { count: SUBSTITUTIONS.length })}
        title={t('tools.hub.substitutions.title')}
      />
      <ReferenceBrowser
        entries={SUBSTITUTIONS}
        categories={SUBSTITUTION_CATEGORIES.map((value) => ({
          value,
          label: t(`tools.substitutions.category.${value}`),
        }))}
        searchLabel={t('tools.substitutions.search')}
        noMatchMessage={t('tools.substitutions.noMatch')}
        getSearchableText={({ original, replacement, aliases = '' }) => ({
          title: original,
          details: `${aliases} ${replacement}`,
        })}
        renderEntry={(substitution) => <SubstitutionCard {...substitution} />}
      />
    </Page>
  );
}

function SubstitutionCard({ original, replacement, ratio, note }: Substitution): ReactNode {
  const colors = useColors();
  return (
    <Card
      accessibilityLabel={t('tools.substitutions.summary', { original, replacement, ratio, note })}
      style={styles.card}
    >
      <View style={layout.tightStack}>
        <AppText variant="cardTitle">{original}</AppText>
        <View style={layout.row}>
          <Icon source={CornerDownRight} color="primary" />
          <AppText variant="bodyStrong" color="primary" style={layout.grow}>
            {replacement}
          </AppText>
        </View>
      </View>
      <View style={[styles.ratio, { backgroundColor: colors.highlightContainer }]}>
        <AppText variant="number">{ratio}</AppText>
      </View>
      <AppText color="onSurfaceVariant">{note}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  ratio: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.field },
});
