import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the free width of a row and lets its text wrap. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  /** Equal-height children side by side. */
  columns: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.gap },
  tightStack: { gap: spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
