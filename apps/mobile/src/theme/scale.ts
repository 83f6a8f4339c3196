export const space = { tiny: 4, small: 8, medium: 12, large: 16, section: 24, page: 32 } as const;

export type Space = keyof typeof space;

export const radius = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

/** The least size of anything that a gloved thumb must hit. */
export const touchTarget = 48;

export const iconSize = { small: 16, medium: 20, regular: 24, large: 32 } as const;

export const contentWidth = { dialog: 520, readable: 800, wide: 1240 } as const;

export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamily.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 16, letterSpacing: -0.1 },
} as const;
