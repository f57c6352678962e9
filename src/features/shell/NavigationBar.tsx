import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { radii, spacing, springs } from '@/theme';
import { AppText } from '@/ui/AppText';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

export const TAB_NAMES = ['index', 'log', 'timers', 'tools', 'profile'] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_ICONS: Record<TabName, IconSource> = {
  index: BookOpen,
  log: NotebookPen,
  timers: Timer,
  tools: Scale,
  profile: UserRound,
};
const INDICATOR_SIZE = { width: 48, height: 32 };
const BAR_PADDING = 10;

interface NavigationBarProps {
  selectedIndex: number;
  navigate: (name: TabName) => void;
}

export const NavigationBar = memo(function NavigationBar({
  selectedIndex,
  navigate,
}: NavigationBarProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabWidth = (useWindowDimensions().width - 2 * spacing.sm) / TAB_NAMES.length;
  const indicatorX = spacing.sm + (selectedIndex + 0.5) * tabWidth - INDICATOR_SIZE.width / 2;
  // Reanimated skips the spring when the system asks for reduced motion.
  const indicatorStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(indicatorX, springs.indicator) }] }),
    [indicatorX],
  );

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.navigation, paddingBottom: Math.max(insets.bottom, BAR_PADDING) },
      ]}
    >
      <Animated.View
        style={[styles.indicator, { backgroundColor: colors.highlight }, indicatorStyle]}
      />
      {TAB_NAMES.map((name, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={t(`common.tabs.${name}`)}
            onPress={() => {
              playSelectionHaptic();
              navigate(name);
            }}
            style={styles.tab}
          >
            <View style={[layout.centered, INDICATOR_SIZE]}>
              <Icon source={TAB_ICONS[name]} color={isSelected ? 'onHighlight' : 'onNavigation'} />
            </View>
            <AppText variant="tab" color={isSelected ? 'highlight' : 'onNavigation'}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: BAR_PADDING,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  indicator: {
    ...INDICATOR_SIZE,
    position: 'absolute',
    top: BAR_PADDING,
    left: 0,
    borderRadius: radii.pill,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
});
