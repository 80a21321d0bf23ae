export { deleteRecord } from './records/deleteRecord.js';
export {
  onClassUpdate,
  onCompetitorUpdate,
  onEventUpdate,
  onVehicleUpdate,
} from './records/renameTriggers.js';
export { onSeasonWrite, setCurrentSeason, setSeasonYear } from './records/seasonFunctions.js';
export { transferOwnership } from './records/transferOwnership.js';
export { cancelClass, finalizeClass, reopenClass, startClass } from './scoring/classCallables.js';
export { cancelEvent, endEvent, restoreEvent, startEvent } from './scoring/eventCallables.js';
export { onEntryWrite, onHookWrite } from './scoring/scoringTriggers.js';
export { setRole } from './staff/setRole.js';
