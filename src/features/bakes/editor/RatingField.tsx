import { useImperativeHandle, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';
import { FieldError } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';

import { describeRating, RATINGS } from '../ratings';
import type { BakeFormControl } from './bakeFormValues';

interface RatingFieldProps {
  control: BakeFormControl;
  /** Scrolls the field into view. The form calls it in place of focusing a missing rating. */
  onReveal: () => void;
}

export function RatingField({ control, onReveal }: RatingFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'rating' });
  useImperativeHandle(field.ref, () => ({ focus: onReveal }));
  const selectedRating = field.value ?? 0;
  return (
    <View style={styles.field}>
      <Card tone="highlight" style={styles.card}>
        {/* The word sits on the label's line, where no length of it can move the stars. */}
        <View style={[layout.row, styles.header]}>
          <AppText variant="label" color="onHighlightVariant" style={layout.grow}>
            {t('bakes.editor.rate')}
          </AppText>
          {field.value !== null && (
            <AppText variant="cardTitle" color="onHighlight">
              {describeRating(field.value)}
            </AppText>
          )}
        </View>
        <View role="radiogroup" accessibilityLabel={t('bakes.editor.rate')} style={styles.stars}>
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={rating === selectedRating}
              accessibilityLabel={`${t('common.starsOutOfFive', { count: rating })}, ${describeRating(rating)}`}
              onPress={() => {
                playSelectionHaptic();
                field.onChange(rating);
              }}
              style={[layout.centered, styles.star]}
            >
              <Stars
                filledCount={rating <= selectedRating ? 1 : 0}
                totalCount={1}
                size={sizes.touchTarget}
                color="onHighlight"
                emptyColor="onHighlightVariant"
              />
            </Touchable>
          ))}
        </View>
      </Card>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.xs },
  card: { gap: 2, paddingVertical: spacing.md },
  header: { minHeight: spacing.xl },
  stars: { flexDirection: 'row', justifyContent: 'space-between' },
  star: { minWidth: sizes.touchTarget, minHeight: sizes.field },
});
