import { computeAltitudeAdjustment, parseElevationFeet } from './altitude';

describe('computeAltitudeAdjustment', () => {
  test.each([-200, 0, 2999])('%d ft needs no adjustment', (feet) => {
    expect(computeAltitudeAdjustment(feet)).toBeNull();
  });

  test.each([3000, 12_000])('%d ft raises the oven by 15 °F, a difference of 8 °C', (feet) => {
    expect(computeAltitudeAdjustment(feet).ovenIncrease).toEqual({ F: 15, C: 8 });
  });

  test.each([
    [3000, 1 / 8, 1 / 8],
    [4999, 1 / 8, 1 / 8],
    [5000, 1 / 8, 1 / 4],
    [6999, 1 / 8, 1 / 4],
    [7000, 1 / 4, 1 / 4],
  ])('%d ft reduces leavening by %d to %d tsp', (feet, min, max) => {
    expect(computeAltitudeAdjustment(feet).leaveningDecrease).toEqual({ min, max });
  });

  test.each([
    [3000, 1],
    [5999, 1],
    [6000, 2],
    [9000, 3],
  ])('%d ft counts %d whole steps for sugar and liquid', (feet, stepCount) => {
    expect(computeAltitudeAdjustment(feet)).toMatchObject({
      sugarDecrease: stepCount,
      liquidIncrease: { min: stepCount, max: 2 * stepCount },
    });
  });
});

describe('parseElevationFeet', () => {
  test.each([
    ['5,000', 'ft', 5000],
    ['914', 'm', 2999],
    ['915', 'm', 3002],
    ['1500 m', 'ft', 4921],
    ['3000 ft', 'm', 3000],
    ['1 kg', 'ft', null],
  ])('reads "%s" in a field of %s as %s', (text, unit, expectedFeet) => {
    expect(parseElevationFeet(text, unit, '.')).toBe(expectedFeet);
  });
});
