import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text.tsx';
import type { ColorName } from './theme.ts';

const MAX_FULL_SIZE_LENGTH = 10;

/** A screen's headline figure. A long one is set smaller, so that it stays on one line. */
export function Amount({ text, color }: { text: string; color?: ColorName }): ReactElement {
  return (
    <Text
      variant={text.length > MAX_FULL_SIZE_LENGTH ? 'largeTitle' : 'amount'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={styles.amount}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 1 } });
