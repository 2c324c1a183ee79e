import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from './theme.ts';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // The native accessibility value is an integer.
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
}));
