import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { ChipRow } from '@src/ui/ChipRow';
import { IconButton } from '@src/ui/IconButton';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { CLASS_STATUSES } from '@src/ui/StatusBadge';
import { shareText } from '@src/ui/shareText';

import { ClassResultsList } from './ClassResultsList';
import { EventResultsTitle } from './EventResultsTitle';
import { NoResultsState } from './NoResultsState';
import { StillLiveNotice } from './StillLiveNotice';
import { formatResultsMessage } from './resultsMessage';
import { useEventResultsData } from './useEventResultsData';

const ALL_CLASSES_OPTION = { value: '', label: 'All' };

function createOption({ id, name, status }) {
  return { value: id, label: name, detail: status === 'cancelled' && CLASS_STATUSES[status].label };
}

export function EventResultsScreen() {
  const { eventId, classId } = useLocalSearchParams();
  const { query, event, season, classes, unfinishedCount } = useEventResultsData(eventId);
  const selectedClass = classes.find(({ id }) => id === classId);
  const visibleClasses = useMemo(
    () => (selectedClass ? [selectedClass] : classes),
    [selectedClass, classes],
  );

  const hasResults = query.status === 'ready' && Boolean(season) && classes.length > 0;

  const shareButton = hasResults && (
    <IconButton
      icon="share-outline"
      label={`Share ${selectedClass?.name ?? 'all'} results`}
      onPress={() =>
        shareText(formatResultsMessage(event, visibleClasses, season.distanceDecimalCount))
      }
    />
  );

  function renderClasses() {
    const selectedValue = selectedClass?.id ?? ALL_CLASSES_OPTION.value;
    return (
      <>
        <ChipRow
          options={[ALL_CLASSES_OPTION, ...classes.map(createOption)]}
          value={selectedValue}
          onChange={(value) => router.setParams({ classId: value })}
        />
        {/* The key starts each filter at the top of its list. */}
        <ClassResultsList
          key={selectedValue}
          classes={visibleClasses}
          decimalCount={season.distanceDecimalCount}
          header={
            unfinishedCount > 0 ? (
              <StillLiveNotice eventId={eventId} unfinishedCount={unfinishedCount} />
            ) : null
          }
        />
      </>
    );
  }

  function renderResults() {
    if (!event || !season) return <NotFoundState subject="Event" />;
    return (
      <>
        <EventResultsTitle event={event} />
        {hasResults ? renderClasses() : <NoResultsState event={event} />}
      </>
    );
  }

  return (
    <StackScreen title="Results" actions={shareButton}>
      <QueryBoundary query={query} hasHero>
        {renderResults}
      </QueryBoundary>
    </StackScreen>
  );
}
