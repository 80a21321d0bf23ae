import { defineUpdateTrigger } from '../common/defineTrigger.js';
import { COPY_SOURCES, hasStaleCopies, propagateCopies } from './copiedFields.js';

function defineRenameTrigger(source) {
  return defineUpdateTrigger(source.collectionId, async (before, after) => {
    if (hasStaleCopies(source.getCopies(before), source.getCopies(after))) {
      await propagateCopies(source, after.id);
    }
  });
}

export const onCompetitorUpdate = defineRenameTrigger(COPY_SOURCES.competitor);
export const onVehicleUpdate = defineRenameTrigger(COPY_SOURCES.vehicle);
export const onClassUpdate = defineRenameTrigger(COPY_SOURCES.pullClass);
export const onEventUpdate = defineRenameTrigger(COPY_SOURCES.event);
