export const CHART_HEIGHT = 96;

const LABEL_WIDTH = 30;
const LABEL_HEIGHT = 22;
const BOTTOM_MARGIN = 4;

/**
 * Positions two or more `totals` in a chart `width` points wide, with 0 at the bottom. Labels are
 * thinned out until they do not overlap, and the last total always keeps its label.
 */
export function layOutChart(totals, width) {
  const lastIndex = totals.length - 1;
  const stepWidth = (width - LABEL_WIDTH) / lastIndex;
  const labelInterval = Math.ceil(LABEL_WIDTH / stepWidth);
  const maxPoints = Math.max(1, ...totals.map(({ points }) => points));
  const plotHeight = CHART_HEIGHT - LABEL_HEIGHT - BOTTOM_MARGIN;

  return totals.map((total, index) => ({
    ...total,
    x: LABEL_WIDTH / 2 + index * stepWidth,
    y: LABEL_HEIGHT + plotHeight * (1 - total.points / maxPoints),
    hasLabel: (lastIndex - index) % labelInterval === 0,
  }));
}
