import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentColumnStyle } from '../Screen.tsx';
import { createThemedStyles, radii, spacing } from '../theme.ts';

interface ViewfinderProps {
  cameraView: ReactElement;
  /** Drawn over the camera's picture. */
  children: ReactNode;
}

/** Fills the remaining height of a `Screen`. */
export function Viewfinder({ cameraView, children }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[useContentColumnStyle(), styles.column]}>
      <View style={styles.viewfinder}>
        <View style={StyleSheet.absoluteFill}>{cameraView}</View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
}));
