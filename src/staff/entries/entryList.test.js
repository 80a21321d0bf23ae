import { buildOrderChanges, drawOrder, findRepeatedVehicleNames, moveEntry } from './entryList';

const [a, b, c] = ['a', 'b', 'c'].map((id, index) => ({ id, hookOrder: index + 1, vehicleId: id }));

describe('moveEntry', () => {
  test('moves an entry down to the target index', () => {
    expect(moveEntry([a, b, c], a, 2)).toEqual([b, c, a]);
  });

  test('moves an entry up to the target index', () => {
    expect(moveEntry([a, b, c], c, 0)).toEqual([c, a, b]);
  });
});

test('buildOrderChanges leaves out entries that keep their number', () => {
  expect(buildOrderChanges([a, c, b])).toEqual([
    { entryId: 'c', hookOrder: 2 },
    { entryId: 'b', hookOrder: 3 },
  ]);
});

describe('drawOrder', () => {
  afterEach(() => jest.restoreAllMocks());

  function mockRandomValues(values) {
    const random = jest.spyOn(Math, 'random');
    values.forEach((value) => random.mockReturnValueOnce(value));
  }

  test('orders the entries by their random draws', () => {
    mockRandomValues([0.9, 0.1, 0.5]);

    expect(drawOrder([a, b, c], new Set())).toEqual([b, c, a]);
  });

  test('keeps entries that have pulled first', () => {
    mockRandomValues([0.9, 0.1]);

    expect(drawOrder([a, b, c], new Set(['b']))).toEqual([b, c, a]);
  });
});

describe('findRepeatedVehicleNames', () => {
  test('finds a vehicle that is already entered', () => {
    expect(findRepeatedVehicleNames([a], [{ id: 'a', name: 'Red Menace' }])).toEqual([
      'Red Menace',
    ]);
  });

  test('finds a vehicle that is added twice at once', () => {
    const vehicle = { id: 'new', name: 'Hay Fever' };

    expect(findRepeatedVehicleNames([], [vehicle, vehicle])).toEqual(['Hay Fever']);
  });

  test('ignores a repeat among the existing entries', () => {
    expect(findRepeatedVehicleNames([a, a], [{ id: 'new', name: 'Hay Fever' }])).toEqual([]);
  });
});
