import { readConfig } from './readConfig';
import { startCrashReporter } from './startCrashReporter';

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));
jest.mock('@bugsnag/delivery-expo/queue');
jest.mock('@bugsnag/delivery-expo/redelivery');

describe('readConfig', () => {
  test('names each missing variable', () => {
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';

    expect(readConfig).toThrow(
      'Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_BUGSNAG_API_KEY.',
    );
  });
});

describe('startCrashReporter', () => {
  const requests = [];

  // Bugsnag starts once per process, so the tests share one report.
  beforeAll(async () => {
    global.fetch = async (url, { body }) => {
      requests.push({ url, body });
      return { ok: true, text: async () => '' };
    };
    const crashReporter = startCrashReporter({
      apiKey: '0'.repeat(32),
      endpoints: { notify: 'http://127.0.0.1/notify', sessions: 'http://127.0.0.1/sessions' },
      logger: null,
    });
    await new Promise((resolve) =>
      crashReporter.notify(new Error('Test crash'), undefined, resolve),
    );
  });

  const getEvent = () => JSON.parse(requests[0].body).events[0];

  test('sends the crash and no session', () => {
    expect(requests.map((request) => request.url)).toEqual(['http://127.0.0.1/notify']);
  });

  test('the report nowhere holds the device id that Bugsnag generated', () => {
    const [, deviceId] = require('expo-secure-store').setItem.mock.lastCall;

    expect(requests[0].body).not.toContain(deviceId);
  });

  test('every report has the same user', () => {
    expect(getEvent().user).toEqual({ id: 'anonymous' });
  });

  test('the report tells the server not to record the IP address', () => {
    expect(getEvent().request.clientIp).toBe('[REDACTED]');
  });

  test('the report has no breadcrumbs', () => {
    expect(getEvent().breadcrumbs).toEqual([]);
  });
});
