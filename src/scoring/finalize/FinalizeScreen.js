import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { buildProvisionalResults } from '@domain/resultDocuments';
import { isClassClosed } from '@domain/statusMoves';
import { useConnection } from '@src/data/connection/useConnection';
import { ResultRow } from '@src/results/ResultRow';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { FooterBar } from '@src/ui/FooterBar';
import { NotFoundState } from '@src/ui/NotFoundState';
import { Notice } from '@src/ui/Notice';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { Text } from '@src/ui/Text';

import { returnToScoringEvent } from '../routes';
import { UploadsNotice } from '../uploads/UploadsNotice';
import { useScoringClass } from '../useScoringClass';
import { useStatusMoves } from '../useStatusMoves';
import { listFinalizeWarnings } from './listFinalizeWarnings';

function ResultsPreview({ scoringClass, isLastClass }) {
  const { eventId, decimalCount, progress } = scoringClass;
  const { finalizeClass, getBlockingMessage, isBusy } = useStatusMoves();
  const blockingMessage = getBlockingMessage(scoringClass);
  const results = buildProvisionalResults(scoringClass);
  const [isFinalized, setIsFinalized] = useState(false);
  const isFocused = useIsFocused();

  // A slow answer must not navigate once the scorekeeper has left this screen.
  useEffect(() => {
    if (isFinalized && isFocused) returnToScoringEvent(eventId);
  }, [isFinalized, isFocused, eventId]);

  return (
    <>
      <ScrollContent>
        {blockingMessage && <Notice tone="accent" icon="cloud-offline" message={blockingMessage} />}
        {listFinalizeWarnings(progress).map((warning) => (
          <Notice key={warning} tone="warning" icon="warning" message={warning} />
        ))}
        <SectionHeader title="Positions and points" />
        {results.length === 0 ? (
          <Text color="secondaryText">This class has no entries, so nobody gets points.</Text>
        ) : (
          <RowGroup>
            {results.map((result) => (
              <ResultRow key={result.entryId} result={result} decimalCount={decimalCount} />
            ))}
          </RowGroup>
        )}
        <Text variant="secondary" color="secondaryText">
          {isLastClass ? 'This is the last class, so the event becomes final too. ' : ''}
          The points go into the standings. You can still correct a hook or reopen the class.
        </Text>
      </ScrollContent>
      <FooterBar>
        <Button
          title="Finalize and post results"
          isBusy={isBusy}
          disabled={Boolean(blockingMessage)}
          onPress={async () => setIsFinalized(await finalizeClass(scoringClass))}
        />
      </FooterBar>
    </>
  );
}

export function FinalizeScreen() {
  const { scoringEvent, scoringClass } = useScoringClass();
  const { isOnline } = useConnection();

  function renderPreview() {
    if (!scoringClass) return <NotFoundState subject="Class" />;
    const isLastClass = scoringEvent.eventClasses.every(
      ({ classId, status }) => classId === scoringClass.classId || isClassClosed(status),
    );
    return <ResultsPreview scoringClass={scoringClass} isLastClass={isLastClass} />;
  }

  return (
    <StackScreen title={`Finalize ${scoringClass?.pullClass.name ?? 'class'}`}>
      <UploadsNotice />
      {/* Offline, the preview has a notice of its own. */}
      <QueryBoundary query={scoringEvent} hasStaleNotice={isOnline}>
        {renderPreview}
      </QueryBoundary>
    </StackScreen>
  );
}
