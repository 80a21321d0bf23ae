import { useFormContext } from 'react-hook-form';

import { createEventSchema } from '@domain/schemas/eventSchema';
import { saveEvent } from '@src/data/writes/events';
import { formatCount } from '@src/format/text';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { SectionHeader } from '@src/ui/SectionHeader';

import { FormTextField } from '../fields/FormTextField';
import { SeasonField } from '../fields/SeasonField';
import { RecordForm } from '../form/RecordForm';
import { ClassFields } from './ClassFields';
import { EntriesRow } from './EntriesRow';
import { EventActions } from './EventActions';
import { PriceFields } from './PriceFields';
import { WhenFields } from './WhenFields';
import { WhereFields } from './WhereFields';
import { addAdmissionSummary } from './eventValues';

const saveEventWithSummary = (firebase, draft) => saveEvent(firebase, addAdmissionSummary(draft));

/** Classes belong to one season, so choosing another season empties the running order. */
function EventSeasonField({ seasons }) {
  const { setValue } = useFormContext();
  return (
    <SeasonField
      seasons={seasons}
      dependentName="date"
      onSeasonChange={() => setValue('classIds', [], { shouldDirty: true })}
    />
  );
}

/** `eventClasses` and `entries` are those of the stored event, and empty for a new one. */
export function EventForm({ editTarget, values, seasons, eventClasses, entries }) {
  const event = editTarget.record;
  const confirm = useConfirm();

  function confirmEntryRemoval({ classIds }) {
    const lostEntries = entries.filter(({ classId }) => classIds && !classIds.includes(classId));
    if (lostEntries.length === 0) return true;
    return confirm({
      title: `Remove ${formatCount(lostEntries.length, 'entry', 'entries')}?`,
      message: 'A class that leaves this event loses its entry list.',
      confirmTitle: 'Remove and save',
    });
  }

  return (
    <RecordForm
      recordType="event"
      editTarget={editTarget}
      schema={createEventSchema(seasons)}
      values={values}
      save={saveEventWithSummary}
      confirmSave={confirmEntryRemoval}
    >
      {event && <EntriesRow event={event} entries={entries} />}
      <FormTextField name="name" label="Name" />
      {!event && seasons.length > 1 && <EventSeasonField seasons={seasons} />}
      <WhenFields seasons={seasons} />
      <PriceFields />
      <WhereFields />
      <ClassFields eventClasses={eventClasses} />
      <SectionHeader title="For fans" />
      <FormTextField
        name="notice"
        label="Notice"
        placeholder="Optional"
        multiline
        autoCapitalize="sentences"
        autoCorrect
        hint="Shown with the event, such as a rain delay or where to park."
      />
      {event && <EventActions event={event} eventClasses={eventClasses} />}
    </RecordForm>
  );
}
