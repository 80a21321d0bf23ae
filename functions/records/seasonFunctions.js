import { runTransaction } from '../common/database.js';
import { defineCallable } from '../common/defineCallable.js';
import { defineWriteTrigger, hasChangedFields } from '../common/defineTrigger.js';
import { getOwnedDocument, getRequiredDocument, requireNoDocuments } from '../common/guards.js';
import { ERROR_REASONS } from '../domain/errorReasons.js';
import { seasonRequestSchema, seasonYearRequestSchema } from '../domain/requestSchemas.js';
import { DEFAULT_SEASON_OPTIONS } from '../domain/seasonOptions.js';
import { recomputeSeason } from '../scoring/recomputeSeason.js';

const SCORING_FIELDS = Object.keys(DEFAULT_SEASON_OPTIONS);

function saveCurrentSeason(transaction, seasons, currentSeasonId) {
  for (const season of seasons) {
    const isCurrent = season.id === currentSeasonId;
    if (season.isCurrent !== isCurrent) transaction.update(`seasons/${season.id}`, { isCurrent });
  }
}

/** Keeps the current season if there is one, and otherwise picks the latest year. */
async function ensureCurrentSeason(transaction) {
  const seasons = await transaction.getDocuments('seasons');
  seasons.sort((first, second) => second.year - first.year);
  const currentSeason = seasons.find((season) => season.isCurrent) ?? seasons[0];
  saveCurrentSeason(transaction, seasons, currentSeason?.id);
}

export const onSeasonWrite = defineWriteTrigger('seasons', async (before, after) => {
  if (!before || !after) await runTransaction(ensureCurrentSeason);
  else if (hasChangedFields(before, after, SCORING_FIELDS)) await recomputeSeason(after.id);
});

export const setCurrentSeason = defineCallable(
  { role: 'staff', schema: seasonRequestSchema },
  ({ seasonId }) =>
    runTransaction(async (transaction) => {
      await getRequiredDocument(transaction, `seasons/${seasonId}`);
      saveCurrentSeason(transaction, await transaction.getDocuments('seasons'), seasonId);
    }),
);

/** Event dates must fall in the season's year, and rules cannot query for a season's events. */
export const setSeasonYear = defineCallable(
  { role: 'staff', schema: seasonYearRequestSchema },
  ({ seasonId, year }, caller) =>
    runTransaction(async (transaction) => {
      const season = await getOwnedDocument(transaction, `seasons/${seasonId}`, caller);
      if (season.year === year) return;
      await requireNoDocuments(transaction, 'events', { seasonId }, ERROR_REASONS.seasonYearInUse);
      transaction.update(`seasons/${seasonId}`, { year });
    }),
);
