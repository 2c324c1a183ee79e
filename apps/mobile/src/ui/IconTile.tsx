import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type Tone } from './theme.ts';

export const ICON_TILE_SIZE = 34;

export function IconTile({
  icon: Icon,
  tone = 'neutral',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon size={19} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
