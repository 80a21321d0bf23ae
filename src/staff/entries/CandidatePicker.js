import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getFullName } from '@domain/competitorNames';
import { getNextHookOrder } from '@domain/pulls';
import { getErrorMessage } from '@src/data/errorMessages';
import { createEntries } from '@src/data/writes/createEntries';
import { formatCount, joinDetails, joinPhrases } from '@src/format/text';
import { Badge } from '@src/ui/Badge';
import { Button } from '@src/ui/Button';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { ErrorNotice } from '@src/ui/Notice';

import { useServerAction } from '../form/useServerAction';
import { PickerScreen } from './PickerScreen';
import { getCandidateSearchTexts } from './candidates';
import { buildEntry } from './entryList';
import { useConfirmRepeats } from './useConfirmRepeats';

/** The entry's id is chosen with the selection, so a retry cannot add it twice. */
const createSelection = (candidate) => ({ ...candidate, entryId: randomUUID() });

/** Adds several of `candidates` to the class at once, in the order in which they were ticked. */
export function CandidatePicker({ entryClass, candidates, isPreselected, onClose, ...props }) {
  const { event, pullClass, entries, uid } = entryClass;
  const creation = useServerAction(createEntries);
  const confirmRepeats = useConfirmRepeats(entries);
  const isEntered = ({ vehicle }) => entries.some((entry) => entry.vehicleId === vehicle.id);
  const [selections, setSelections] = useState(() =>
    candidates.filter((candidate) => isPreselected && !isEntered(candidate)).map(createSelection),
  );
  const isSelected = (candidate) => selections.some(({ id }) => id === candidate.id);

  function toggleCandidate(candidate) {
    if (isSelected(candidate)) setSelections(selections.filter(({ id }) => id !== candidate.id));
    else setSelections([...selections, createSelection(candidate)]);
  }

  async function addSelections() {
    if (!(await confirmRepeats(selections.map(({ vehicle }) => vehicle)))) return;
    const firstHookOrder = getNextHookOrder(entries);
    const newEntries = selections.map((selection, index) =>
      buildEntry({
        ...selection,
        id: selection.entryId,
        event,
        pullClass,
        hookOrder: firstHookOrder + index,
      }),
    );
    creation.run({ uid, entries: newEntries }, { onSuccess: onClose });
  }

  function renderRow(candidate) {
    const title = getFullName(candidate.competitor);
    const subtitle = joinDetails(candidate.vehicle.name, candidate.exhibition && 'Exhibition');
    const isChecked = isSelected(candidate);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={title}
        subtitle={subtitle}
        label={joinPhrases(title, subtitle, isEntered(candidate) && 'already entered')}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'accent' : 'secondaryText'}
          />
        }
        trailing={isEntered(candidate) && <Badge label="Entered" tone="success" />}
        onPress={() => toggleCandidate(candidate)}
      />
    );
  }

  const footer = candidates.length > 0 && (
    <>
      {creation.error && <ErrorNotice message={getErrorMessage(creation.error)} />}
      <Button
        title={
          selections.length > 0
            ? `Add ${formatCount(selections.length, 'entry', 'entries')}`
            : 'Choose drivers to add'
        }
        disabled={selections.length === 0}
        isBusy={creation.isPending}
        onPress={addSelections}
      />
    </>
  );

  return (
    <PickerScreen
      searchLabel="Search driver or vehicle"
      items={candidates}
      getSearchTexts={getCandidateSearchTexts}
      renderRow={renderRow}
      footer={footer}
      onBack={onClose}
      {...props}
    />
  );
}
