import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from './IconButton.tsx';
import { createThemedStyles, radii, spacing } from './theme.ts';

/** An `IconButton` above the bottom right corner of its parent. */
export function FloatingIconButton({
  bottomInset = 0,
  ...buttonProps
}: IconButtonProps & { bottomInset?: number }): ReactElement {
  return (
    <View style={[useStyles().container, { bottom: bottomInset + spacing.md }]}>
      <IconButton {...buttonProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: spacing.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.full,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
}));
