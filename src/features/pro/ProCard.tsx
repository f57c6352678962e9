import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIllustration } from '@/features/photos/CategoryIllustration';
import { illustrationColors, radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';

interface ProCardProps {
  label: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The filled card that heads Upgrade and Profile. */
export function ProCard(props: ProCardProps): ReactNode {
  return (
    <Card tone="pro" style={styles.card}>
      <View style={styles.header}>
        <View style={[layout.grow, layout.tightStack]}>
          <AppText variant="label" color="onPro">
            {props.label}
          </AppText>
          <AppText role="heading" variant="heading" color="onPro">
            {props.title}
          </AppText>
        </View>
        <View style={styles.illustration}>
          <CategoryIllustration category="cake" />
        </View>
      </View>
      <AppText color="onPro">{props.message}</AppText>
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  illustration: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: illustrationColors.rose,
  },
});
