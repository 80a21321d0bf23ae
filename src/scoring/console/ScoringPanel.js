import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Notice } from '@src/ui/Notice';

import { ActivePullCard } from './ActivePullCard';
import { Keypad } from './Keypad';
import { RecentPulls } from './RecentPulls';

// Window heights in points.
const MIN_REGULAR_HEIGHT = 760;
const MIN_TWO_ROW_HEIGHT = 660;
const MIN_THREE_ROW_HEIGHT = 900;

function getRecentRowCount(height) {
  if (height >= MIN_THREE_ROW_HEIGHT) return 3;
  return height >= MIN_TWO_ROW_HEIGHT ? 2 : 1;
}

/** The console while there is a pull to score. The keypad stays put, and the rest scrolls. */
export function ScoringPanel({ scoringClass, activePull, form, dispatch, actions, openSheet }) {
  const { status, progress, isClosed } = scoringClass;
  const { height } = useWindowDimensions();
  const scrollView = useRef(null);
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const isInLine = !isClosed && !progress.isComplete && activePull.attempt === progress.attempt;
  const cardAction =
    isInLine && form.mode !== 'editing'
      ? { title: 'Change', onPress: () => openSheet('change') }
      : { title: 'Cancel', onPress: actions.cancelInput };

  // With large text the top gives way, so that the typed distance stays next to the keys.
  const scrollToInput = () => scrollView.current?.scrollToEnd({ animated: false });

  return (
    <>
      <ScrollView
        ref={scrollView}
        onLayout={scrollToInput}
        onContentSizeChange={scrollToInput}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {status === 'pending' && (
          <Notice
            icon="radio-outline"
            message="Not live yet. The first hook starts it."
            action={
              <Button title="Start class" variant="link" isCompact onPress={actions.startClass} />
            }
            style={styles.notice}
          />
        )}
        <RecentPulls
          scoringClass={scoringClass}
          rowCount={getRecentRowCount(height)}
          actions={actions}
          onShowAll={() => openSheet('entries')}
          onSelect={(selectedPull) => openSheet('pull', selectedPull)}
          onReview={() => openSheet('uploads')}
        />
        <ActivePullCard
          scoringClass={scoringClass}
          pull={activePull}
          form={form}
          isCompact={isCompact}
          action={cardAction}
        />
      </ScrollView>
      <Keypad
        form={form}
        isCompact={isCompact}
        dispatch={dispatch}
        onDisqualify={() => openSheet('dqReason')}
        onSave={actions.saveHook}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.md,
  },
  compactContent: { gap: 6, paddingBottom: 6 },
  notice: { paddingRight: 0 },
});
