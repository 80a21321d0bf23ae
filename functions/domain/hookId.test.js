import { getHookId } from './hookId.js';

describe('getHookId', () => {
  test('joins entryId and attempt with an underscore', () => {
    expect(getHookId('entry7', 2)).toBe('entry7_2');
  });
});
