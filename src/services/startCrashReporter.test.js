import { startCrashReporter } from './startCrashReporter';

jest.mock('expo-secure-store', () => ({
  getItem() {
    throw new Error('The keychain is locked');
  },
}));
jest.mock('@bugsnag/delivery-expo');

test('an unavailable keychain leaves a crash reporter that writes to the console', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Test crash');

  startCrashReporter({ apiKey: '0'.repeat(32), logger: null }).notify(error);

  expect(logError).toHaveBeenLastCalledWith(error);
});
