import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { layout } from './layout';
import { Row } from './Row';

interface ValueRowProps {
  name: string;
  value: string;
  percent?: string;
}

/** A read-only row of a RowCard: a name, its value and optionally a percentage. */
export function ValueRow({ name, value, percent }: ValueRowProps): ReactNode {
  return (
    <Row accessibilityLabel={[name, value, percent].filter(Boolean).join(', ')}>
      <AppText style={layout.grow}>{name}</AppText>
      <AppText variant="number">{value}</AppText>
      {percent !== undefined && (
        <AppText variant="number" color="primary" align="right" style={styles.percent}>
          {percent}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ percent: { minWidth: 64 } });
