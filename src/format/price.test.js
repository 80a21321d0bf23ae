import { formatAdmissionSummary, formatPrice } from './price';

const ADULT = { label: 'Adult', priceCents: 1500 };
const KIDS = { label: 'Kids', priceCents: 0 };
const PIT_PASS = { label: 'Pit pass', priceCents: 3500 };

describe('formatPrice', () => {
  test.each([
    ['zero is "Free"', 0, 'Free'],
    ['whole dollars have no cents', 1500, '$15'],
    ['cents have two digits', 1250, '$12.50'],
    ['a price under a dollar has a leading zero', 5, '$0.05'],
    ['thousands have a comma', 125000, '$1,250'],
  ])('%s', (_, priceCents, expectedText) => {
    expect(formatPrice(priceCents)).toBe(expectedText);
  });
});

describe('formatAdmissionSummary', () => {
  test('is empty when no price is listed', () => {
    expect(formatAdmissionSummary([])).toBe('');
  });

  test('is "Free admission" when every price is zero', () => {
    expect(formatAdmissionSummary([KIDS])).toBe('Free admission');
  });

  test('names two prices', () => {
    expect(formatAdmissionSummary([ADULT, KIDS])).toBe('Adult $15 · Kids free');
  });

  test('counts the prices after the second', () => {
    expect(formatAdmissionSummary([ADULT, KIDS, PIT_PASS])).toBe('Adult $15 · Kids free · 1 more');
  });
});
