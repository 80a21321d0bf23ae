import { encodeId } from './source';

describe('encodeId', () => {
  test('leaves a stored id unchanged', () => {
    expect(encodeId('2026-pro-stock_1')).toBe('2026-pro-stock_1');
  });

  test('keeps an id with a slash inside its collection', () => {
    expect(encodeId('event/eventClasses')).toBe('event%2FeventClasses');
  });

  test('turns a reserved id into one that is merely missing', () => {
    expect(encodeId('__name__')).toBe('%_name__');
  });
});
