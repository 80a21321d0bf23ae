import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import { formatDate } from '@src/format/dateTime';
import { useTheme } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { TEXT_VARIANTS } from '@src/theme/typography';
import { Text } from '@src/ui/Text';

import { CHART_HEIGHT, layOutChart } from './layOutChart';

const { fontFamily, fontSize } = TEXT_VARIANTS.caption.style;
const LABEL_OFFSET = 9;

function Plot({ totals, width }) {
  const { colors } = useTheme();
  const vertices = layOutChart(totals, width);
  const line = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseline = `${vertices.at(-1).x},${CHART_HEIGHT} ${vertices[0].x},${CHART_HEIGHT}`;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Polygon points={`${line} ${baseline}`} fill={colors.accentTint} />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {vertices
        .filter(({ hasLabel }) => hasLabel)
        .map(({ eventId, points, x, y }) => (
          <Fragment key={eventId}>
            <Circle cx={x} cy={y} r={4} fill={colors.accent} />
            <SvgText
              x={x}
              y={y - LABEL_OFFSET}
              textAnchor="middle"
              fontFamily={fontFamily}
              fontSize={fontSize}
              fill={colors.secondaryText}
            >
              {String(points)}
            </SvgText>
          </Fragment>
        ))}
    </Svg>
  );
}

/** The season total after each event. `totals` has two or more items, in date order. */
export function PointsChart({ totals }) {
  const [width, setWidth] = useState(0);
  const firstDate = formatDate(totals[0].eventDate, 'monthDay');
  const lastDate = formatDate(totals.at(-1).eventDate, 'monthDay');
  const values = totals.map(({ points }) => points).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Season total after each event from ${firstDate} to ${lastDate}: ${values}`}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot totals={totals} width={width} />}
      </View>
      <View style={styles.dates}>
        <Text variant="caption" color="secondaryText">
          {firstDate}
        </Text>
        <Text variant="caption" color="secondaryText">
          {lastDate}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
});
