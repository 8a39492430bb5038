import { buildLinePath, findNearestPoint, getX } from './geometry';
import { buildLineSeries } from './series';

const PLOT = { width: 308, height: 100, dayCount: 30 };
const POINTS = [0, 1, 3, 4, 20].map((dayIndex) => ({ dayIndex, value: 5 }));

it('breaks the line at each unlogged day', () => {
  const path = buildLinePath(PLOT, buildLineSeries(POINTS));

  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L', 'M']);
});

it('finds the point nearest to a tap', () => {
  expect(findNearestPoint(PLOT, POINTS, getX(PLOT, 3) - 4, 24)).toMatchObject({ dayIndex: 3 });
});

it('finds no point for a tap in a long gap', () => {
  expect(findNearestPoint(PLOT, POINTS, getX(PLOT, 12), 24)).toBeUndefined();
});
