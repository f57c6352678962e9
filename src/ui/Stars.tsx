import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme';

import { useColors } from './useColors';

const STAR_BOX_SIZE = 24;
const STAR_OUTLINE = 'l2.9 6.1 6.6.9-4.8 4.7 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.7 6.6-.9z';

function buildStarsPath(firstIndex: number, endIndex: number): string {
  let path = '';
  for (let index = firstIndex; index < endIndex; index += 1) {
    path += `M${index * STAR_BOX_SIZE + STAR_BOX_SIZE / 2} 2.6${STAR_OUTLINE}`;
  }
  return path;
}

interface StarsProps {
  filledCount: number;
  totalCount: number;
  size?: number;
  color?: ColorName;
  emptyColor?: ColorName;
}

/** A row of stars drawn as two paths, which keeps a list row cheap to mount. */
export function Stars({
  filledCount,
  totalCount,
  size = 18,
  color = 'primary',
  emptyColor = 'fieldOutline',
}: StarsProps): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size * totalCount}
      height={size}
      viewBox={`0 0 ${STAR_BOX_SIZE * totalCount} ${STAR_BOX_SIZE}`}
      strokeWidth={2}
      strokeLinejoin="round"
    >
      <Path d={buildStarsPath(0, filledCount)} fill={colors[color]} stroke={colors[color]} />
      <Path d={buildStarsPath(filledCount, totalCount)} fill="none" stroke={colors[emptyColor]} />
    </Svg>
  );
}
