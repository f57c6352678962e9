import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, textStyles } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

export interface ConversionText {
  /** What was converted. */
  source: string;
  result: string;
  /** The result in other terms. */
  detail: string;
}

const MAX_DISPLAY_LENGTH = 9;

export function ConversionCard({ source, result, detail }: ConversionText): ReactNode {
  return (
    <Card
      tone="highlight"
      accessibilityLabel={`${source}: ${result}. ${detail}`}
      style={styles.card}
    >
      <AppText variant="bodyStrong" color="onHighlightVariant">
        {source}
      </AppText>
      <View aria-live="polite" style={styles.result}>
        <AppText
          variant={result.length > MAX_DISPLAY_LENGTH ? 'numberLarge' : 'display'}
          color="onHighlight"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {result}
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
