import { MAX_YEAR } from '@domain/limits';
import { DEFAULT_SEASON_OPTIONS } from '@domain/seasonOptions';

/** The points and options of `season`, as the form holds them. */
export function getScoringValues(season) {
  return {
    pointsTable: season.pointsTable.map(String),
    showUpPoints: String(season.showUpPoints),
    pointsBasis: season.pointsBasis,
    countedEventLimit: String(season.countedEventLimit ?? ''),
    distanceDecimalCount: season.distanceDecimalCount,
    rainOutPoints: String(season.rainOutPoints),
  };
}

export function getSeasonValues(season) {
  return {
    year: String(season.year),
    name: season.name,
    ...getScoringValues(season),
    copiedClasses: [],
  };
}

/** Suggests the first year from `currentYear` on that follows `latestSeason`. */
export function getNewSeasonValues(latestSeason, currentYear) {
  const year = Math.min(MAX_YEAR, Math.max(currentYear, (latestSeason?.year ?? 0) + 1));
  return getSeasonValues({ ...DEFAULT_SEASON_OPTIONS, year, name: '' });
}
