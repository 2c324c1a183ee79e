import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { radii, useColors, type Tone } from './theme.ts';

interface MonogramProps {
  name: string;
  size?: number;
  tone?: Tone;
  borderRadius?: number;
}

function getInitials(name: string): string {
  const words = name.match(/\p{L}[\p{L}'’]*/gu) ?? ['#'];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** The initials of a person or a product on a tinted background. */
export function Monogram({
  name,
  size = 40,
  tone = 'neutral',
  borderRadius = radii.full,
}: MonogramProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
