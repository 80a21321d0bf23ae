import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useTheme } from '@src/theme/ThemeProvider';

// Ionicons has no tractor or pickup, so the vehicle types come from a second family.
const VEHICLE_GLYPHS = { tractor: 'tractor', truck: 'car-pickup' };

/** `name` is an Ionicons glyph or a vehicle type. Icons are decoration: a label says what they mean. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  const Family = name in VEHICLE_GLYPHS ? MaterialCommunityIcons : Ionicons;
  return (
    <Family name={VEHICLE_GLYPHS[name] ?? name} size={size} color={colors[color]} aria-hidden />
  );
});
