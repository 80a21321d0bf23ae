import { useReducer, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { joinDetails } from '@src/format/text';
import { useLeaveGuard } from '@src/navigation/useLeaveGuard';
import { spacing } from '@src/theme/metrics';
import { IconButton } from '@src/ui/IconButton';
import { StackScreen } from '@src/ui/Screen';

import { QueueButton } from '../uploads/QueueButton';
import { UploadsNotice } from '../uploads/UploadsNotice';
import { UploadsSheet } from '../uploads/UploadsSheet';
import { useStatusMoves } from '../useStatusMoves';
import { ScoringPanel } from './ScoringPanel';
import { SummaryPanel } from './SummaryPanel';
import { EMPTY_FORM, getActivePull, hasUnsavedInput, reduceHookForm } from './hookForm';
import { ChangeSheet } from './sheets/ChangeSheet';
import { DqReasonSheet } from './sheets/DqReasonSheet';
import { EntriesSheet } from './sheets/EntriesSheet';
import { MenuSheet } from './sheets/MenuSheet';
import { PullSheet } from './sheets/PullSheet';
import { WalkUpSheet } from './sheets/WalkUpSheet';
import { useConsoleActions } from './useConsoleActions';

const SHEETS_BY_NAME = {
  change: ChangeSheet,
  dqReason: DqReasonSheet,
  entries: EntriesSheet,
  menu: MenuSheet,
  pull: PullSheet,
  uploads: UploadsSheet,
  walkUp: WalkUpSheet,
};

function getTitle({ pullClass, isClosed, progress: { pulledCount, totalCount } }) {
  const hasProgress = !isClosed && totalCount > 0;
  return joinDetails(pullClass.name, hasProgress && `${pulledCount} of ${totalCount}`);
}

/** The console of a class that exists. It owns the keypad's state and the open sheet. */
export function ClassConsole({ scoringEvent, scoringClass }) {
  const [form, dispatch] = useReducer(
    (state, action) => reduceHookForm(state, action, scoringClass),
    EMPTY_FORM,
  );
  const [sheet, setSheet] = useState(null);
  const actions = useConsoleActions(scoringClass, form, dispatch);
  const statusMoves = useStatusMoves();
  const { loadStatus } = useUploadQueue();
  useLeaveGuard(hasUnsavedInput(form));

  const activePull = getActivePull(form, scoringClass);
  const openSheet = (name, selectedPull) => setSheet({ name, selectedPull });
  const consoleProps = { scoringClass, activePull, form, dispatch, actions, openSheet };
  const OpenSheet = SHEETS_BY_NAME[sheet?.name];

  return (
    <StackScreen
      title={getTitle(scoringClass)}
      actions={
        <>
          <QueueButton isOffline={scoringEvent.isStale} onPress={() => openSheet('uploads')} />
          <IconButton
            icon="ellipsis-horizontal"
            label="Class actions"
            disabled={statusMoves.isBusy}
            onPress={() => openSheet('menu')}
            style={styles.menuButton}
          />
        </>
      }
    >
      {loadStatus === 'unreadable' && <UploadsNotice />}
      {activePull ? <ScoringPanel {...consoleProps} /> : <SummaryPanel {...consoleProps} />}
      {OpenSheet && (
        <OpenSheet
          {...consoleProps}
          scoringEvent={scoringEvent}
          selectedPull={sheet.selectedPull}
          statusMoves={statusMoves}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.sm },
});
