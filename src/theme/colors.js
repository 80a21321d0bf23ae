const sharedColors = {
  brand: '#b91c1c',
  onBrand: '#ffffff',
  live: '#dc2626',
  first: '#facc15',
  second: '#cbd5e1',
  third: '#e8a86b',
  onMedal: '#111827',
  heroStart: '#7f1d1d',
  heroEnd: '#1c1013',
  onHero: '#ffffff',
  onHeroSecondary: '#f1dcdc',
  onHeroAccent: '#fdba74',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  // Sponsors draw their logos for white paper, so the tile stays white in the dark theme.
  logoSurface: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#f8fafc',
  surface: '#ffffff',
  mutedSurface: '#f1f5f9',
  // A keypad's keys need more contrast than a muted surface gives in sunlight.
  key: '#e2e8f0',
  text: '#111827',
  secondaryText: '#4b5563',
  border: '#e5e7eb',
  strongBorder: '#7c8798',
  accent: '#b91c1c',
  accentTint: '#fee2e2',
  success: '#15803d',
  successTint: '#dcfce7',
  warning: '#9a3412',
  warningTint: '#ffedd5',
  info: '#1d4ed8',
  infoTint: '#dbeafe',
  star: '#b97d04',
};

export const darkColors = {
  ...sharedColors,
  background: '#0b0f13',
  surface: '#121820',
  mutedSurface: '#1a2230',
  key: '#1f2937',
  text: '#e5e7eb',
  secondaryText: '#9ca3af',
  border: '#1f2937',
  strongBorder: '#667085',
  accent: '#f87171',
  accentTint: '#3a1c1c',
  success: '#4ade80',
  successTint: '#10301d',
  warning: '#fdba74',
  warningTint: '#38220f',
  info: '#93c5fd',
  infoTint: '#16264a',
  star: '#facc15',
};

/** The text and fill color names of each badge and notice tone. */
export const TONES = {
  neutral: { text: 'secondaryText', fill: 'mutedSurface' },
  accent: { text: 'accent', fill: 'accentTint' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  info: { text: 'info', fill: 'infoTint' },
  live: { text: 'onBrand', fill: 'live' },
  hero: { text: 'onHero', fill: 'heroOverlay' },
};
