import { closePhones } from './createPhone.js';
import { runFaultComparison } from './faultRun.js';

afterEach(closePhones);

test('24 hooks scored through 12 random faults give the results of a run without faults', async () => {
  const outcome = await runFaultComparison({ hookCount: 24, faultCount: 12, seed: 1 });

  expect(outcome).toEqual({
    storedHookCount: 24,
    resultCount: 24,
    lostCount: 0,
    duplicateCount: 0,
    problemCount: 0,
    hasEqualResults: true,
  });
});
