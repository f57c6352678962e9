import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Category } from '@/lib/recipe';
import { illustrationColors as palette } from '@/theme';

type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY?: number];

interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

// One path per colour keeps an illustration to a few native views.
function buildEllipsesPath(...ellipses: Ellipse[]): string {
  return ellipses
    .map(([x, y, radiusX, radiusY = radiusX]) => {
      const arc = `a${radiusX} ${radiusY} 0 1 0`;
      return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
    })
    .join('');
}

const OUTLINE = { stroke: palette.toast, strokeWidth: 2.5 };
const GROUND_SHADOW: Shape = { d: buildEllipsesPath([50, 79, 40, 3]), fill: palette.shadow };

// prettier-ignore
const DRAWINGS: Record<Category, Shape[]> = {
  bread: [
    GROUND_SHADOW,
    { d: 'M20 77q-8 0-8-10C12 42 27 27 50 27s38 15 38 40q0 10-8 10z', fill: palette.crumb, stroke: palette.crust, strokeWidth: 4 },
    { fill: palette.hole, d: buildEllipsesPath(
      [54, 43, 3, 4], [31, 54, 2.4, 3], [68, 56, 2.6, 3.2], [45, 59, 2, 2.6], [41, 42, 1.6, 2], [58, 66, 1.6, 2],
      [23, 66, 1.4], [36, 68, 1.2], [76, 67, 1.4], [66, 43, 1.2, 1.6], [56, 54, 1], [48, 35, 1], [48, 70, 1],
      [68, 69, 0.9], [38, 51, 0.9], [77, 55, 0.9], [30, 44, 0.9], [22, 57, 0.8]) },
  ],
  cookie: [
    { d: buildEllipsesPath([38, 40, 25]), fill: palette.golden, ...OUTLINE },
    { d: buildEllipsesPath([29, 30, 3.2, 2.6], [44, 26, 2.4], [24, 44, 2.6, 3], [38, 40, 2.8], [32, 55, 2.2]), fill: palette.chocolate },
    { d: buildEllipsesPath([62, 61, 25]), fill: palette.golden, ...OUTLINE },
    { d: buildEllipsesPath([55, 49, 3, 2.5], [70, 48, 2.3], [48, 63, 2.5, 3], [63, 61, 3.2, 2.8], [76, 64, 2.6], [60, 75, 2.6, 2.2], [71, 74, 1.6]), fill: palette.chocolate },
  ],
  cake: [
    GROUND_SHADOW,
    { d: 'M20 42h60v31q0 5-5 5H25q-5 0-5-5z', fill: palette.sponge, ...OUTLINE },
    { d: 'M21.3 61h57.4v6H21.3zM18 43q0-7 7-7h50q7 0 7 7v4a8 7 0 0 1-16 0 8 7 0 0 1-16 0 8 7 0 0 1-16 0 8 7 0 0 1-16 0z', fill: palette.cream },
    { d: buildEllipsesPath([50, 30, 6.5]), fill: palette.cherry },
  ],
  pastry: [
    { ...GROUND_SHADOW, d: buildEllipsesPath([50, 75, 38, 3]) },
    { d: 'M21 49q-12 10-10 21 1 4 6 3l15-9zM79 49q12 10 10 21-1 4-6 3l-15-9z', fill: palette.toast, stroke: palette.crust, strokeWidth: 2.5 },
    { d: 'M38 35q-14 2-19 13-1 3 2 6l10 12q3 3 14-2zM62 35q14 2 19 13 1 3-2 6L69 66q-3 3-14-2z', fill: palette.golden, stroke: palette.crust, strokeWidth: 2.5 },
    { d: 'M39 30q11-5 22 0 4 2 3 7l-5 25q-1 4-9 4t-9-4l-5-25q-1-5 3-7z', fill: palette.sponge, stroke: palette.crust, strokeWidth: 2.5 },
  ],
  other: [
    GROUND_SHADOW,
    { d: 'M56 48l20-26', fill: 'none', stroke: palette.crust, strokeWidth: 5 },
    { d: 'M23 48q4-15 23-15t26 15z', fill: palette.crumb, ...OUTLINE },
    { d: 'M15 48h70q0 19-18 26v4H33v-4Q15 67 15 48z', fill: palette.cream, ...OUTLINE },
    { d: 'M22 58h56', fill: 'none', stroke: palette.cherry, strokeWidth: 3 },
  ],
};

export const ILLUSTRATION_BACKGROUNDS: Record<Category, string> = {
  bread: palette.sage,
  cookie: palette.sky,
  cake: palette.rose,
  pastry: palette.lilac,
  other: palette.sand,
};

/** Fills its parent and keeps its proportions, on a transparent background. */
export function CategoryIllustration({ category }: { category: Category }): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
      {DRAWINGS[category].map((shape, index) => (
        <Path key={index} strokeLinejoin="round" strokeLinecap="round" {...shape} />
      ))}
    </Svg>
  );
}
