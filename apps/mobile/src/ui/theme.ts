import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

const lightColors = {
  background: '#F5F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EBECE7',
  surfaceRaised: '#FFFFFF',
  surfaceSelected: '#E6F4EE',
  separator: '#E6E7E2',
  outline: '#8A938F',
  text: '#151A18',
  textSecondary: '#5C6561',
  accent: '#0B6B53',
  onAccent: '#FFFFFF',
  onCritical: '#FFFFFF',
  hero: '#0C3B30',
  heroText: '#FFFFFF',
  heroTextSecondary: '#A9CDC1',
  heroHighlight: '#7BE8C2',
  heroMuted: 'rgba(255, 255, 255, 0.1)',
  heroBar: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  success: '#0B5C47',
  successFill: '#DDF1E9',
  attention: '#7A4B00',
  attentionFill: '#FFF0CC',
  critical: '#A3231A',
  criticalFill: '#FDE4E1',
  info: '#14498F',
  infoFill: '#E0EDFF',
  review: '#4F35A8',
  reviewFill: '#ECE6FD',
  neutral: '#4C5450',
  neutralFill: '#EBECE7',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0E1211',
  surface: '#191E1C',
  surfaceMuted: '#252B29',
  surfaceRaised: '#434B48',
  surfaceSelected: '#152A23',
  separator: '#29302D',
  outline: '#6B7571',
  text: '#F1F4F2',
  textSecondary: '#9BA6A1',
  accent: '#52D3A8',
  onAccent: '#06281E',
  onCritical: '#431A17',
  hero: '#11392F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  success: '#74DFBA',
  successFill: '#11362B',
  attention: '#F7CB6B',
  attentionFill: '#3B2C0B',
  critical: '#FFA69E',
  criticalFill: '#431A17',
  info: '#9CC4FF',
  infoFill: '#152A47',
  review: '#C4B4FF',
  reviewFill: '#2A2250',
  neutral: '#B4BDB9',
  neutralFill: '#272D2B',
};

/** A tone names a text colour; `${tone}Fill` is its background. */
export const TONES = ['success', 'attention', 'critical', 'info', 'review', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { tile: 10, control: 14, card: 18, hero: 22, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;

export const typography = {
  amount: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
