import {
  normalizeSpaces,
  parseCoordinates,
  parseInteger,
  parsePriceCents,
  parseWebUrl,
  parseWeightLb,
} from './parsers.js';

describe('normalizeSpaces', () => {
  test('removes stray spaces and pasted line breaks', () => {
    expect(normalizeSpaces('  Pro \u00a0\n Stock\u200b ')).toBe('Pro Stock');
  });
});

describe('parseInteger', () => {
  test.each([
    [' 20 ', 20],
    ['10,000', 10000],
    ['10 000', 10000],
    ['−5', -5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseInteger(text)).toBe(expected);
  });

  test.each(['', 'ten', '1.5', '1,5', '1e3', '0x10'])('refuses %j', (text) => {
    expect(parseInteger(text)).toBeNull();
  });

  test('refuses a pasted wall of digits', () => {
    expect(parseInteger('9'.repeat(100000))).toBeNull();
  });
});

describe('parseWeightLb', () => {
  test.each(['10,000', '10,000 lb', '10000lbs.', '10000 Pounds', '10,000#'])(
    'reads %j as 10000',
    (text) => {
      expect(parseWeightLb(text)).toBe(10000);
    },
  );

  test('refuses another unit', () => {
    expect(parseWeightLb('4500 kg')).toBeNull();
  });
});

describe('parsePriceCents', () => {
  test.each([
    ['$12.50', 1250],
    ['12,50', 1250],
    [' $ 12.5 ', 1250],
    ['12.', 1200],
    ['12 $', 1200],
    ['.50', 50],
    ['19.99', 1999],
    ['1,250', 125000],
    ['$1,250.75', 125075],
    ['FREE', 0],
    ['0', 0],
    ['-$5', -500],
  ])('reads %j as %d', (text, expected) => {
    expect(parsePriceCents(text)).toBe(expected);
  });

  test.each(['', '$', '.', 'ten', '10-15', '1$2', '1.2.3'])('refuses %j', (text) => {
    expect(parsePriceCents(text)).toBeNull();
  });

  test('does not round a fraction of a cent', () => {
    expect(parsePriceCents('12.505')).toBeNull();
  });
});

describe('parseCoordinates', () => {
  test.each([
    '43.98, -90.50',
    '43.98,-90.5',
    ' 43.98  -90.50 ',
    '(43.98, -90.50)',
    '43.98, −90.50',
    '43.98° N, 90.50° W',
    '43.98n 90.50w',
    'N43.98 W90.50',
    '43,98; -90,50',
    `43°58'48.0"N 90°30'00.0"W`,
    '43°58′48″N 90°30′W',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 43.98, lng: -90.5 });
  });

  test('makes a southern latitude negative', () => {
    expect(parseCoordinates('33.86 S, 151.21 E')).toEqual({ lat: -33.86, lng: 151.21 });
  });

  test.each(['43.98', 'Tomah, WI', '43.98, -90.50, 15', '90.50 W, 43.98 N'])(
    'refuses %j',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});

describe('parseWebUrl', () => {
  test('adds "https://" to a bare address', () => {
    expect(parseWebUrl(' www.example.com/seed ')).toBe('https://www.example.com/seed');
  });

  test('keeps "http://"', () => {
    expect(parseWebUrl('http://example.com')).toBe('http://example.com');
  });

  test('does not take a port for a scheme', () => {
    expect(parseWebUrl('example.com:8080/logo.png')).toBe('https://example.com:8080/logo.png');
  });

  test('lowercases the scheme and host, but not the path', () => {
    expect(parseWebUrl('Https://Example.COM/Logo.png')).toBe('https://example.com/Logo.png');
  });

  test.each([
    'javascript:alert(1)',
    'ftp://example.com',
    'mailto:dot@example.com',
    'dot@example.com',
    'https://',
    'example',
    'example.com/two words',
    'www.example,com',
  ])('refuses %j', (text) => {
    expect(parseWebUrl(text)).toBeNull();
  });
});
