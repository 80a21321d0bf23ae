import { httpsCallable } from 'firebase/functions';

// Long enough for a cold start. The SDK's default would hold a button for 70 s on a silent network.
const CALL_TIMEOUT_MS = 30000;

/** The wrapper resolves to the response data. The request shapes are in @domain/requestSchemas. */
function createCallable(name) {
  return async (firebase, request) => {
    const callFunction = httpsCallable(firebase.functions, name, { timeout: CALL_TIMEOUT_MS });
    const response = await callFunction(request);
    return response.data;
  };
}

export const startEvent = createCallable('startEvent');
export const endEvent = createCallable('endEvent');
export const cancelEvent = createCallable('cancelEvent');
export const restoreEvent = createCallable('restoreEvent');

export const startClass = createCallable('startClass');
export const finalizeClass = createCallable('finalizeClass');
export const reopenClass = createCallable('reopenClass');
export const cancelClass = createCallable('cancelClass');

export const setCurrentSeason = createCallable('setCurrentSeason');
export const setSeasonYear = createCallable('setSeasonYear');
export const transferOwnership = createCallable('transferOwnership');
export const deleteRecord = createCallable('deleteRecord');

export const setRole = createCallable('setRole');
