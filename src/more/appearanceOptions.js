/** By the values of APPEARANCE_PREFERENCE. */
export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', detail: 'Match this phone', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', detail: 'Best in sunlight', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', detail: 'Best under the lights', icon: 'moon-outline' },
];
