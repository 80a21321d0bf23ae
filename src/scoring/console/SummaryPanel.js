import { StyleSheet } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { EmptyState } from '@src/ui/EmptyState';
import { FooterBar } from '@src/ui/FooterBar';
import { HeroCard, HeroTitle } from '@src/ui/HeroCard';
import { ListRow } from '@src/ui/ListRow';
import { ScrollContent } from '@src/ui/ScrollContent';
import { Text } from '@src/ui/Text';

import { openFinalizePreview } from '../routes';
import { RoundList } from './RoundList';
import { UndoButton } from './UndoButton';
import { listPullOffActions } from './listPullOffActions';

function describeClass({ status, isClosed, progress }) {
  if (status === 'cancelled') return { overline: 'Cancelled', title: 'Rained out' };
  if (status === 'pending' && isClosed) return { overline: 'Cancelled', title: 'Event cancelled' };

  const leaders = progress.ranking.filter(({ position }) => position === 1);
  const names = joinPhrases(...leaders.map(({ entry }) => entry.driverName));
  if (status === 'final') return { overline: 'Final · Winner', title: names || 'Nobody placed' };
  return { overline: 'Everyone has pulled · Leader', title: names || 'Nobody placed' };
}

/** The console with nobody left to call: every hook for correction, and the way to finalize. */
export function SummaryPanel({ scoringClass, actions, openSheet }) {
  const { entries, status, isClosed } = scoringClass;
  const { overline, title } = describeClass(scoringClass);
  const pullOffActions = listPullOffActions(scoringClass, actions);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No entries"
        message={
          isClosed ? 'Nobody was entered in this class.' : 'Add drivers as they come to the line.'
        }
        action={!isClosed && { title: 'Add a walk-up entry', onPress: () => openSheet('walkUp') }}
      />
    );
  }

  return (
    <>
      {/* Not in the footer, where the second tap of a double tap on Save would land. */}
      <UndoButton actions={actions} variant="secondary" style={styles.undo} />
      <ScrollContent>
        <HeroCard style={styles.hero}>
          <HeroTitle overline={overline} title={title} variant="heading" />
          <Text color="onHeroSecondary">Tap a hook to correct it or see its history.</Text>
        </HeroCard>
        {pullOffActions.length > 0 && (
          <RowGroup>
            {pullOffActions.map((action) => (
              <ListRow key={action.title} hasChevron {...action} />
            ))}
          </RowGroup>
        )}
        <RoundList
          scoringClass={scoringClass}
          onSelect={(pull) => openSheet('pull', pull)}
          onReview={() => openSheet('uploads')}
        />
      </ScrollContent>
      {status === 'pulling' && (
        <FooterBar>
          <Button title="Finalize class" onPress={() => openFinalizePreview(scoringClass)} />
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undo: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
  hero: { gap: spacing.xs },
});
