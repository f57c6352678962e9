import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, textStyles } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { useChangeAnnouncement } from '@/ui/useAnnouncement';

export interface ConversionText {
  /** What was converted. */
  source: string;
  result: string;
  unit: string;
  /** The result in other terms. */
  detail: string;
}

/** The longest result that fits the narrowest screen at the display size. */
const MAX_DISPLAY_LENGTH = 5;

export function ConversionCard({ source, result, unit, detail }: ConversionText): ReactNode {
  useChangeAnnouncement(`${result} ${unit}`);
  return (
    <Card
      tone="highlight"
      accessibilityLabel={`${source}: ${result} ${unit}. ${detail}`}
      style={styles.card}
    >
      <AppText variant="bodyStrong" color="onHighlightVariant">
        {source}
      </AppText>
      <View style={styles.result}>
        <AppText
          variant={result.length > MAX_DISPLAY_LENGTH ? 'numberLarge' : 'display'}
          color="onHighlight"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {result}
          <AppText variant="numberLarge" color="onHighlight">{` ${unit}`}</AppText>
        </AppText>
      </View>
      <AppText variant="rowTitle" color="onHighlight">
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  // A fixed minimum keeps the fields below still while the result changes size.
  result: { minHeight: textStyles.display.lineHeight, justifyContent: 'center' },
});
