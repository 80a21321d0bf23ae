import { useState } from 'react';

import { lockedSeasonSchema, seasonSchema } from '@domain/schemas/seasonSchema';
import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useSeason, useSeasons } from '@src/data/seasons';
import { saveSeason } from '@src/data/writes/records';

import { FormTextField } from '../fields/FormTextField';
import { DeleteButton } from '../form/DeleteButton';
import { RecordForm } from '../form/RecordForm';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { useEditedRecord, useRouteRecordId } from '../form/useEditedRecord';
import { CopySeasonRow } from './CopySeasonRow';
import { ScoringFields } from './ScoringFields';
import { SeasonLinks } from './SeasonLinks';
import { getNewSeasonValues, getSeasonValues } from './seasonValues';

function SeasonForm({ editTarget, seasons }) {
  const season = editTarget.record;
  // Kept from the first render: once saved, the new season is itself the latest.
  const [latestSeason] = useState(seasons[0]);
  const [currentYear] = useState(() => new Date().getFullYear());
  const hasEvents = useSeasonEvents(season?.id).data?.length > 0;
  const values = season ? getSeasonValues(season) : getNewSeasonValues(latestSeason, currentYear);

  return (
    <RecordForm
      recordType="season"
      editTarget={editTarget}
      schema={season?.pointsLocked ? lockedSeasonSchema : seasonSchema}
      values={values}
      save={saveSeason}
    >
      {season && <SeasonLinks season={season} />}
      <FormTextField name="name" label="Name" placeholder={`e.g. ${values.year} Points Series`} />
      <FormTextField
        name="year"
        label="Year"
        inputMode="numeric"
        hint={
          hasEvents
            ? 'The year can’t change while the season has events.'
            : 'Every event of the season falls in this year.'
        }
        isLocked={hasEvents}
      />
      {!season && latestSeason && <CopySeasonRow sourceSeason={latestSeason} />}
      <ScoringFields isLocked={season?.pointsLocked} />
      {season && <DeleteButton name={season.name} message="Its classes are deleted with it." />}
    </RecordForm>
  );
}

export function SeasonFormScreen() {
  const seasonQuery = useSeason(useRouteRecordId());
  const seasonsQuery = useSeasons();
  const editTarget = useEditedRecord(seasonQuery.data);
  return (
    <RecordFormScreen
      recordType="season"
      editTarget={editTarget}
      query={combineQueries(seasonQuery, seasonsQuery)}
    >
      {() => <SeasonForm editTarget={editTarget} seasons={seasonsQuery.data} />}
    </RecordFormScreen>
  );
}
