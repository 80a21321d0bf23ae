import { useWatch } from 'react-hook-form';

import { coordinatesField } from '@domain/schemas/eventSchema';
import { VenueMapCard } from '@src/events/VenueMapCard';
import { SectionHeader } from '@src/ui/SectionHeader';

import { FieldRow } from '../fields/FieldRow';
import { FormTextField } from '../fields/FormTextField';

function CoordinatesPreview() {
  const [coordinatesText, venueName] = useWatch({ name: ['coordinates', 'venueName'] });
  const { data: coordinates } = coordinatesField.safeParse(coordinatesText);
  return coordinates ? <VenueMapCard {...coordinates} title={venueName || 'the venue'} /> : null;
}

export function WhereFields() {
  return (
    <>
      <SectionHeader title="Where" />
      <FormTextField name="venueName" label="Venue" />
      <FormTextField name="streetAddress" label="Street address" placeholder="Optional" />
      <FieldRow minColumnWidth={130}>
        <FormTextField name="city" label="City" />
        <FormTextField name="state" label="State" autoCapitalize="characters" />
      </FieldRow>
      <FormTextField
        name="coordinates"
        label="Coordinates"
        placeholder="Optional"
        autoCapitalize="characters"
        hint="For the map. Paste them from a maps app, like 43.98, -90.50."
      />
      <CoordinatesPreview />
    </>
  );
}
