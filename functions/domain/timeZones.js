/**
 * The zones that an event can be in, by IANA name. The abbreviations are listed here because
 * Hermes on Android formats "CDT" as "GMT-5".
 */
export const TIME_ZONES = {
  'America/New_York': { label: 'Eastern', standard: 'EST', daylight: 'EDT' },
  'America/Chicago': { label: 'Central', standard: 'CST', daylight: 'CDT' },
  'America/Denver': { label: 'Mountain', standard: 'MST', daylight: 'MDT' },
  'America/Phoenix': { label: 'Arizona', standard: 'MST', daylight: 'MST' },
  'America/Los_Angeles': { label: 'Pacific', standard: 'PST', daylight: 'PDT' },
  'America/Anchorage': { label: 'Alaska', standard: 'AKST', daylight: 'AKDT' },
  'Pacific/Honolulu': { label: 'Hawaii', standard: 'HST', daylight: 'HST' },
  'America/Halifax': { label: 'Atlantic', standard: 'AST', daylight: 'ADT' },
  'America/Regina': { label: 'Saskatchewan', standard: 'CST', daylight: 'CST' },
};
