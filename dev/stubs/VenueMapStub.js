import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme/ThemeProvider';

const STREETS =
  'M-10 38H410M-10 142H410M52 -10V190M128 -10V190M286 -10V190M352 -10V190M128 90H-10M286 84H410';
const HIGHWAY = 'M-10 172C90 150 150 138 230 142S350 120 410 60';
const RIVER = 'M-10 8C40 20 70 70 92 110S120 180 150 195';
const PIN = 'M200 98C190 84 183 76 183 66A17 17 0 0 1 217 66C217 76 210 84 200 98Z';

/** A drawn street map for the browser preview, where react-native-maps has no view. */
export function VenueMapStub({ onTilesLoaded }) {
  const { colors } = useTheme();

  useEffect(() => {
    onTilesLoaded();
  }, [onTilesLoaded]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 180" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={180} fill={colors.border} />
        <Rect x={142} y={50} width={130} height={78} rx={10} fill={colors.successTint} />
        <G fill="none" strokeLinecap="round">
          <Path d={RIVER} stroke={colors.info} strokeOpacity={0.22} strokeWidth={14} />
          <Path d={STREETS} stroke={colors.surface} strokeWidth={5} />
          <Path d={HIGHWAY} stroke={colors.surface} strokeWidth={10} />
        </G>
        <Ellipse cx={200} cy={99} rx={9} ry={3} fill={colors.backdrop} opacity={0.35} />
        <Path d={PIN} fill={colors.live} />
        <Circle cx={200} cy={66} r={6} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}
