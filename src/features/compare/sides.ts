import type { BakeComparison, BakePair } from '@/lib/compare';

export const SIDES = ['baseline', 'target'] as const;
export type Side = (typeof SIDES)[number];

export const OTHER_SIDE: Record<Side, Side> = { baseline: 'target', target: 'baseline' };

/** What each side is called on screen, such as "Best" and "Latest". */
export type SideLabels = BakePair<string>;

export interface TableProps {
  comparison: BakeComparison;
  labels: SideLabels;
}
