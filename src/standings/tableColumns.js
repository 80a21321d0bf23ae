import { StyleSheet, useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 350;
const MAX_FONT_SCALE = 1.15;

/** False where columns for events and wins would squeeze the names. They then go under the name. */
export function useHasColumns() {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH && fontScale <= MAX_FONT_SCALE;
}

/** Shared by the table's header and rows, which keeps them aligned. */
export const columnStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  events: { minWidth: 18 },
  wins: { minWidth: 44 },
  points: { minWidth: 46 },
});
