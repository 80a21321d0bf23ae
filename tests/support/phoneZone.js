import { Settings } from 'luxon';

/** Puts the phone in `zoneName` for the tests of the enclosing block. */
export function setPhoneZone(zoneName) {
  beforeEach(() => {
    Settings.defaultZone = zoneName;
  });
  afterEach(() => {
    Settings.defaultZone = 'system';
  });
}
