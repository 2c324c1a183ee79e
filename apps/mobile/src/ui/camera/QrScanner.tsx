import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { createThemedStyles, radii, spacing } from '../theme.ts';

// A code counts as newly scanned once it has been out of view for this long.
const RESCAN_DELAY_MS = 2_000;

/** A viewfinder that reports each code once while it stays in view. Use it inside `CameraGate`. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const styles = useStyles();
  const { QrScannerView } = usePlatformServices().camera;
  const lastScan = useRef({ text: '', timeMs: 0 });

  function handleScan(text: string): void {
    const timeMs = Date.now();
    const isRepeat =
      text === lastScan.current.text && timeMs - lastScan.current.timeMs < RESCAN_DELAY_MS;
    lastScan.current = { text, timeMs };
    if (!isRepeat) onScan(text);
  }

  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>
        <QrScannerView onScan={handleScan} />
      </View>
      <View style={styles.frame} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  frame: {
    width: 230,
    height: 230,
    borderWidth: 3,
    borderColor: colors.heroHighlight,
    borderRadius: radii.hero,
    pointerEvents: 'none',
  },
}));
