export const FONT_FAMILY = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** Body text scales to 200%. `maxScale` is lower for text that is already large, and for axis and tab labels. */
export const TYPOGRAPHY = {
  verdict: { fontFamily: FONT_FAMILY.extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -0.9, maxScale: 1.3 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6, maxScale: 1.4 },
  figure: { fontFamily: FONT_FAMILY.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4, maxScale: 1.6 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2, maxScale: 1.8 },
  summary: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22, maxScale: 2 },
  button: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  rowTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  row: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20, maxScale: 2 },
  notice: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18, maxScale: 2 },
  axisTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16, maxScale: 1.25 },
  axis: { fontFamily: FONT_FAMILY.semiBold, fontSize: 11, lineHeight: 14, maxScale: 1.2 },
} as const;

export const LAYOUT = {
  screenMargin: 16,
  /** Text outside a card is indented slightly from the cards' edge. */
  textMargin: 20,
  cardRadius: 22,
  cardPaddingVertical: 14,
  cardPaddingHorizontal: 16,
  gap: 10,
  buttonHeight: 54,
  touchTarget: 44,
} as const;

export const TRANSITION_DURATION_MS = 250;
