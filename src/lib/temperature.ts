export const TEMP_UNITS = ['C', 'F'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

export function convertTemperature(degrees: number, from: TempUnit, to: TempUnit): number {
  if (from === to) return degrees;
  return to === 'F' ? (degrees * 9) / 5 + 32 : ((degrees - 32) * 5) / 9;
}
