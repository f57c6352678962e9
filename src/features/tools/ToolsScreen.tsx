import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mountain from 'lucide-react-native/icons/mountain';
import Replace from 'lucide-react-native/icons/replace';
import Scale from 'lucide-react-native/icons/scale';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useJournalTotals } from '@/features/statistics/useJournalTotals';
import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { useIsPro } from '@/state/entitlement';
import { radii, sizes, spacing, type ColorName } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { TabHeader } from '@/ui/Headers';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { LockBadge } from '@/ui/LockBadge';
import { Page, PageBody } from '@/ui/Page';
import { useColors } from '@/ui/useColors';

interface Tool {
  name: 'converter' | 'substitutions' | 'troubleshooting' | 'statistics' | 'altitude' | 'advisor';
  icon: IconSource;
  fill: ColorName;
  iconColor?: ColorName;
  needsPro?: boolean;
}

const TOOLS: Tool[] = [
  { name: 'converter', icon: Scale, fill: 'highlight', iconColor: 'onHighlight' },
  { name: 'substitutions', icon: Replace, fill: 'highlightContainer' },
  { name: 'troubleshooting', icon: LifeBuoy, fill: 'primaryContainer' },
  { name: 'statistics', icon: ChartLine, fill: 'timerContainer' },
  { name: 'altitude', icon: Mountain, fill: 'proContainer', needsPro: true },
  { name: 'advisor', icon: MessageCircle, fill: 'proContainer', needsPro: true },
];

/** The narrowest screen on which the longest title fits a half-width tile. */
const MIN_GRID_WIDTH = 375;

export const ToolsScreen = memo(function ToolsScreen(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isPro = useIsPro();
  const totalsText = useTotalsText();
  return (
    <Page>
      <TabHeader label={t('tools.hub.label')} title={t('common.tabs.tools')} />
      <PageBody>
        <View style={styles.tiles}>
          {TOOLS.map((tool) => (
            <ToolTile
              key={tool.name}
              tool={tool}
              description={tool.name === 'statistics' ? totalsText : undefined}
              isLocked={tool.needsPro === true && !isPro}
              isGrid={width / fontScale >= MIN_GRID_WIDTH}
            />
          ))}
        </View>
      </PageBody>
    </Page>
  );
});

function useTotalsText(): string | undefined {
  const { formatCount, formatOneDecimal } = useFormatter();
  const totals = useJournalTotals().data;
  if (!totals || totals.averageRating === null) return undefined;
  return t('tools.hub.totals', {
    count: totals.bakeCount,
    total: formatCount(totals.bakeCount),
    average: formatOneDecimal(totals.averageRating),
  });
}

interface ToolTileProps {
  tool: Tool;
  /** Replaces the tool's fixed description. */
  description?: string;
  isLocked: boolean;
  isGrid: boolean;
}

function ToolTile({
  tool,
  description = t(`tools.hub.${tool.name}.description`),
  isLocked,
  isGrid,
}: ToolTileProps): ReactNode {
  const colors = useColors();
  const title = t(`tools.hub.${tool.name}.title`);
  const label = `${title}. ${description}`;
  return (
    <Card
      accessibilityLabel={isLocked ? `${label}. ${t('tools.locked')}` : label}
      onPress={() => router.push(`/${tool.name}`)}
      style={isGrid ? styles.gridTile : styles.rowTile}
    >
      <View style={[layout.centered, styles.icon, { backgroundColor: colors[tool.fill] }]}>
        <Icon source={tool.icon} color={tool.iconColor} size={22} />
      </View>
      <View style={!isGrid && layout.grow}>
        <AppText variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="small" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
      {isLocked && (
        <View style={isGrid && styles.cornerBadge}>
          <LockBadge />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  gridTile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.screen,
    paddingLeft: spacing.gap,
    paddingRight: spacing.sm,
  },
  rowTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.field },
  cornerBadge: { position: 'absolute', top: spacing.gap, right: spacing.gap },
});
