import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { borderWidths, radii, shadowOffsets, spacing, type ColorName } from '@/theme';

import { buildShadowStyle, Touchable } from './Touchable';
import { useColors } from './useColors';

/** `highlight`, `timer` and `pro` are filled and raised: a screen has at most one of them. */
type CardTone = 'surface' | 'muted' | 'highlight' | 'timer' | 'pro';

const FILL_COLORS: Record<CardTone, ColorName> = {
  surface: 'surface',
  muted: 'surfaceVariant',
  highlight: 'highlight',
  timer: 'timer',
  pro: 'pro',
};

type PressProps =
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: string };

type CardProps = PressProps & {
  tone?: CardTone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card(props: CardProps): ReactNode {
  const { tone = 'surface', style, children } = props;
  const colors = useColors();
  const isRaised = tone !== 'surface' && tone !== 'muted';
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors[FILL_COLORS[tone]],
      borderColor: tone === 'muted' ? colors.surfaceVariant : colors.outline,
    },
    isRaised && styles.raised,
    style,
  ];

  if (props.onPress) {
    return (
      <Touchable
        accessibilityLabel={props.accessibilityLabel}
        onPress={() => props.onPress()}
        shadowOffset={isRaised ? shadowOffsets.card : undefined}
        style={cardStyle}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View
      accessible={props.accessibilityLabel !== undefined}
      accessibilityLabel={props.accessibilityLabel}
      style={[cardStyle, isRaised && buildShadowStyle(shadowOffsets.card, colors)]}
    >
      {children}
    </View>
  );
}

/** A card of edge-to-edge rows, with a divider between its direct children. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: borderWidths.thick, borderRadius: radii.card, padding: spacing.card },
  raised: { marginBottom: spacing.xs },
  rowCard: { padding: 0, overflow: 'hidden' },
});
