import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type Tone } from './theme.ts';

export const ICON_TILE_SIZE = 34;

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = ICON_TILE_SIZE,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: Math.max(radii.tile, size / 4) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon size={Math.max(19, size / 3)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
  },
});
