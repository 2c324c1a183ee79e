import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconButtonProps } from './IconButton.tsx';
import { radii, spacing } from './theme.ts';

/** An `IconButton` above the bottom right corner of its parent. */
export function FloatingIconButton({
  bottomInset = 0,
  ...buttonProps
}: IconButtonProps & { bottomInset?: number }): ReactElement {
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.md }]}>
      <IconButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.full,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
});
