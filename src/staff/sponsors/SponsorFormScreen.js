import { SPONSOR_TIERS } from '@domain/enums';
import { sponsorSchema } from '@domain/schemas/sponsorSchema';
import { useSponsor, useSponsors } from '@src/data/sponsors';
import { saveSponsor } from '@src/data/writes/records';
import { TIER_DISPLAYS } from '@src/sponsors/sponsorTiers';

import { FormTextField } from '../fields/FormTextField';
import { SelectField } from '../fields/SelectField';
import { SortField, getNextSort } from '../fields/SortField';
import { DeleteButton } from '../form/DeleteButton';
import { RecordForm } from '../form/RecordForm';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { useEditedRecord, useRouteRecordId } from '../form/useEditedRecord';
import { LogoField, UrlField } from './UrlFields';

const TIER_OPTIONS = SPONSOR_TIERS.map((value) => ({ value, label: TIER_DISPLAYS[value].label }));

function getSponsorValues({
  name = '',
  tier = 'supporting',
  logoUrl = '',
  description = '',
  website = '',
  sort,
}) {
  return { name, tier, logoUrl, description, website, sort: String(sort) };
}

function SponsorForm({ editTarget }) {
  const sponsor = editTarget.record;
  const { data: sponsors = [] } = useSponsors();
  return (
    <RecordForm
      recordType="sponsor"
      editTarget={editTarget}
      schema={sponsorSchema}
      values={getSponsorValues(sponsor ?? { sort: getNextSort(sponsors) })}
      save={saveSponsor}
    >
      <FormTextField name="name" label="Name" />
      <SelectField name="tier" label="Tier" options={TIER_OPTIONS} />
      <FormTextField
        name="description"
        label="Description"
        placeholder="Optional"
        multiline
        autoCapitalize="sentences"
        autoCorrect
      />
      <UrlField name="website" label="Website" />
      <LogoField />
      <SortField hint="Within a tier, sponsors with a lower number come first." />
      {sponsor && <DeleteButton name={sponsor.name} message="Fans will no longer see it." />}
    </RecordForm>
  );
}

export function SponsorFormScreen() {
  const query = useSponsor(useRouteRecordId());
  const editTarget = useEditedRecord(query.data);
  return (
    <RecordFormScreen recordType="sponsor" editTarget={editTarget} query={query}>
      {() => <SponsorForm editTarget={editTarget} />}
    </RecordFormScreen>
  );
}
