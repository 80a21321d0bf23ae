export const POINTS_BASES = ['driver', 'vehicle'];

export const DISTANCE_DECIMAL_COUNTS = [2, 3];

/** The scoring fields of a new season. */
export const DEFAULT_SEASON_OPTIONS = {
  pointsTable: [20, 17, 15, 13, 11, 10, 9, 8, 7, 6],
  showUpPoints: 2,
  pointsBasis: 'driver',
  countedEventLimit: null,
  distanceDecimalCount: 2,
  rainOutPoints: 0,
};
