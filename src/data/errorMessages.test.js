import { ERROR_REASONS } from '@domain/errorReasons';

import { getErrorMessage } from './errorMessages';

const UNKNOWN_ERROR = 'Something went wrong. Try again.';

describe('getErrorMessage', () => {
  test.each(Object.values(ERROR_REASONS))('has a message for the reason %s', (reason) => {
    expect(getErrorMessage({ details: { reason } })).not.toBe(UNKNOWN_ERROR);
  });

  test.each(['auth/invalid-credential', 'auth/user-not-found', 'auth/wrong-password'])(
    'does not say which of e-mail and password is wrong for %s',
    (code) => {
      expect(getErrorMessage({ code })).toBe('Wrong e-mail or password');
    },
  );

  test.each(['auth/network-request-failed', 'unavailable', 'functions/deadline-exceeded'])(
    'reports %s as no connection',
    (code) => {
      expect(getErrorMessage({ code })).toBe('No connection');
    },
  );

  test('reports a callable without a response as no connection', () => {
    const error = { code: 'functions/internal', message: 'internal [0]' };
    expect(getErrorMessage(error)).toBe('No connection');
  });

  test('does not blame the connection for a crashed function', () => {
    const error = { code: 'functions/internal', message: 'INTERNAL [500]' };
    expect(getErrorMessage(error)).toBe(UNKNOWN_ERROR);
  });

  test.each([new TypeError('x is undefined'), null])('hides the unexpected error %p', (error) => {
    expect(getErrorMessage(error)).toBe(UNKNOWN_ERROR);
  });
});
