import { MAIN_ATTEMPT } from '@domain/pulls';
import { formatAttempt } from '@src/format/pull';

const TITLE_BUILDERS = {
  saveHook: ({ driverName, attempt }) =>
    `${attempt === MAIN_ATTEMPT ? 'Hook' : formatAttempt(attempt)} for ${driverName}`,
  addEntry: ({ driverName }) => `Walk-up entry for ${driverName}`,
  updateEntries: () => 'Change to the running order',
  startEvent: () => 'Start of the event',
  startClass: () => 'Start of the class',
};

/** What the operation of a queue problem was meant to save. */
export function getProblemTitle(problem) {
  return TITLE_BUILDERS[problem.type](problem);
}

export function getProblemCause(problem) {
  return problem.status === 'conflict'
    ? 'Another phone saved a different result.'
    : problem.message;
}
