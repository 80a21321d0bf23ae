import { StyleSheet } from 'react-native';

import { useFavorites } from '@src/competitors/useFavorites';
import { EventNotice } from '@src/events/EventNotice';
import { SCREEN_PADDING } from '@src/theme/metrics';
import { EmptyState } from '@src/ui/EmptyState';
import { SegmentedControl } from '@src/ui/SegmentedControl';

import { CaptionLine } from './CaptionLine';
import { CollapsingHeroView } from './CollapsingHeroView';
import { describeNextFavorite, getListCaption } from './classCaption';
import { ClassHero, CompactClassHero } from './hero/ClassHero';
import { describeHero } from './hero/describeHero';
import { EntryList } from './rows/EntryList';
import { PointsList } from './rows/PointsList';
import { getTrackLengthFt } from './trackScale';

const VIEW_OPTIONS = [
  { value: 'order', label: 'Running order' },
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'points', label: 'Points' },
];

function NoEntriesState({ event, liveClass }) {
  const isRainedOut = liveClass.status === 'cancelled';
  return (
    <>
      <EventNotice event={event} style={styles.notice} />
      <EmptyState
        icon={isRainedOut ? 'rainy-outline' : 'list-outline'}
        title={isRainedOut ? 'Rained out' : 'No entries yet'}
        message={
          isRainedOut
            ? `${liveClass.name} won’t pull at this event.`
            : `The ${liveClass.name} running order appears as soon as it’s drawn.`
        }
      />
    </>
  );
}

/** One class of a live event: its hero card, and the list of the route's `view` parameter. */
export function ClassBoard({ event, season, liveClass, isIdle, isCurrent, view, onViewChange }) {
  const { favoriteIds } = useFavorites();
  if (liveClass.entries.length === 0) return <NoEntriesState event={event} liveClass={liveClass} />;

  const selectedView = VIEW_OPTIONS.some(({ value }) => value === view) ? view : 'order';
  const isPointsView = selectedView === 'points';
  const hero = describeHero(liveClass, season, { isIdle });
  const trackLengthFt = getTrackLengthFt(liveClass.progress.ranking);
  const listProps = { season, liveClass, favoriteIds, isCurrent };

  return (
    <CollapsingHeroView
      contentKey={selectedView}
      hero={
        <>
          <EventNotice event={event} />
          <ClassHero hero={hero} liveClass={liveClass} trackLengthFt={trackLengthFt} />
        </>
      }
      compactHero={<CompactClassHero hero={hero} />}
      controls={
        <>
          <SegmentedControl options={VIEW_OPTIONS} value={selectedView} onChange={onViewChange} />
          <CaptionLine
            caption={getListCaption(liveClass.status, selectedView)}
            favoriteText={!isPointsView && describeNextFavorite(liveClass, favoriteIds)}
          />
        </>
      }
    >
      {isPointsView ? (
        <PointsList event={event} {...listProps} />
      ) : (
        <EntryList
          key={selectedView}
          isLeaderboard={selectedView === 'leaderboard'}
          isIdle={isIdle}
          trackLengthFt={trackLengthFt}
          {...listProps}
        />
      )}
    </CollapsingHeroView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING },
});
