import { layOutChart } from './layOutChart';

const buildTotals = (values) => values.map((points) => ({ points }));

test('the totals span the width, with the highest at the top', () => {
  expect(layOutChart(buildTotals([0, 20, 40]), 330)).toMatchObject([
    { x: 15, y: 92 },
    { x: 165, y: 57 },
    { x: 315, y: 22 },
  ]);
});

test('a season without points lies along the bottom', () => {
  expect(layOutChart(buildTotals([0, 0]), 330)).toMatchObject([{ y: 92 }, { y: 92 }]);
});

test('crowded labels are thinned out from the last one', () => {
  const vertices = layOutChart(buildTotals([1, 2, 3, 4, 5, 6]), 130);

  expect(vertices.filter(({ hasLabel }) => hasLabel).map(({ points }) => points)).toEqual([
    2, 4, 6,
  ]);
});
