import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName } from './theme.ts';

export const MAX_FONT_SCALE = 2;

// Titles grow less than body text, as they do in the system's own text styles.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<keyof typeof typography, number>> = {
  amount: 1.2,
  largeTitle: 1.3,
  title: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for amounts in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
