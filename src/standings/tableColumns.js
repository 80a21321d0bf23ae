import { StyleSheet } from 'react-native';

/** Shared by the table's header and rows, which keeps them aligned. */
export const columnStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  events: { minWidth: 18 },
  wins: { minWidth: 44 },
  points: { minWidth: 46 },
});
