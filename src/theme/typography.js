const DISPLAY_FONT = 'BebasNeue_400Regular';

// Display type is large already. Past this scale a single word no longer fits a 320-point screen.
const MAX_DISPLAY_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

/** Like the system's navigation bars, a screen's header grows little, so that its controls fit. */
export const MAX_HEADER_SCALE = 1.15;

function defineDisplay(fontSize) {
  return {
    style: { fontFamily: DISPLAY_FONT, fontSize, lineHeight: Math.round(fontSize * 1.1) },
    maxScale: MAX_DISPLAY_SCALE,
  };
}

function defineText(fontFamily, fontSize, extraStyle) {
  return {
    style: {
      fontFamily,
      fontSize,
      lineHeight: Math.round(fontSize * 1.3),
      fontVariant: ['tabular-nums'],
      ...extraStyle,
    },
    maxScale: MAX_TEXT_SCALE,
  };
}

export const TEXT_VARIANTS = {
  figureHuge: defineDisplay(68),
  figureLarge: defineDisplay(48),
  title: defineDisplay(38),
  heading: defineDisplay(32),
  subheading: defineDisplay(28),
  figure: defineDisplay(26),
  key: defineText('Barlow_600SemiBold', 26),
  header: defineText('Barlow_700Bold', 18),
  name: defineText('Barlow_700Bold', 16),
  input: defineText('Barlow_500Medium', 16),
  body: defineText('Barlow_500Medium', 15),
  bodyStrong: defineText('Barlow_700Bold', 15),
  label: defineText('Barlow_700Bold', 14),
  secondary: defineText('Barlow_500Medium', 13),
  secondaryStrong: defineText('Barlow_600SemiBold', 13),
  caption: defineText('Barlow_600SemiBold', 12),
  overline: defineText('Barlow_700Bold', 12, { letterSpacing: 0.9, textTransform: 'uppercase' }),
};
