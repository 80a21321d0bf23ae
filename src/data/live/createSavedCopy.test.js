import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSavedCopy } from './createSavedCopy';

const UNPINNED = { isPinned: false };

function buildRecord(characterCount) {
  return { receivedAt: 1, data: { id: 'document', text: 'x'.repeat(characterCount) } };
}

async function saveLargeRecords(savedCopy, sourceKeys) {
  for (const sourceKey of sourceKeys) {
    jest.advanceTimersByTime(1000);
    await savedCopy.save(sourceKey, buildRecord(800_000), UNPINNED);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('createSavedCopy', () => {
  test('a record survives a restart', async () => {
    await createSavedCopy(AsyncStorage).save('a', buildRecord(3), UNPINNED);

    expect(await createSavedCopy(AsyncStorage).load('a')).toEqual({
      receivedAt: 1,
      data: { id: 'document', text: 'xxx' },
    });
  });

  test('evicts only the oldest record to stay within its budget', async () => {
    const savedCopy = createSavedCopy(AsyncStorage);

    await saveLargeRecords(savedCopy, ['a', 'b', 'c', 'd']);

    expect(await savedCopy.load('a')).toBeNull();
    expect(await savedCopy.load('b')).not.toBeNull();
  });

  test('counts the records of an earlier run against the budget', async () => {
    await saveLargeRecords(createSavedCopy(AsyncStorage), ['a', 'b', 'c']);
    const savedCopy = createSavedCopy(AsyncStorage);

    await saveLargeRecords(savedCopy, ['d']);

    expect(await savedCopy.load('a')).toBeNull();
  });

  test('keeps a pinned record over newer ones', async () => {
    const savedCopy = createSavedCopy(AsyncStorage);
    await savedCopy.save('pinned', buildRecord(800_000), { isPinned: true });

    await saveLargeRecords(savedCopy, ['a', 'b', 'c', 'd']);

    expect(await savedCopy.load('pinned')).not.toBeNull();
  });

  test('drops a source whose record outgrows the limit for one key', async () => {
    const savedCopy = createSavedCopy(AsyncStorage);
    await savedCopy.save('a', buildRecord(3), UNPINNED);

    await savedCopy.save('a', buildRecord(1_000_000), UNPINNED);

    expect(await savedCopy.load('a')).toBeNull();
  });

  test.each([
    ['truncated JSON', '{"receivedAt":1,"da'],
    ['JSON of another shape', '{"receivedAt":1,"data":[1,2]}'],
  ])('ignores a record that holds %s', async (_, text) => {
    await AsyncStorage.setItem('savedCopy:v1:a', text);

    expect(await createSavedCopy(AsyncStorage).load('a')).toBeNull();
  });

  test('a corrupt index drops its records and no other key', async () => {
    await AsyncStorage.multiSet([
      ['savedCopy:v1:index', '{'],
      ['savedCopy:v1:old', '{}'],
      ['favorites:v1', '["luis"]'],
      ['uploadQueue:uid', '{}'],
    ]);

    await createSavedCopy(AsyncStorage).save('a', buildRecord(3), UNPINNED);

    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
      'favorites:v1',
      'savedCopy:v1:a',
      'savedCopy:v1:index',
      'uploadQueue:uid',
    ]);
  });

  test('a failed write does not block the next one', async () => {
    const savedCopy = createSavedCopy(AsyncStorage);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(savedCopy.save('a', buildRecord(3), UNPINNED)).rejects.toThrow('disk is full');

    await savedCopy.save('b', buildRecord(3), UNPINNED);

    expect(await savedCopy.load('b')).not.toBeNull();
  });
});
