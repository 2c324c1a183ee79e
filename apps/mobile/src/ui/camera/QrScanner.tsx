import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { createThemedStyles, radii } from '../theme.ts';
import { Viewfinder } from './Viewfinder.tsx';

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
    <Viewfinder cameraView={<QrScannerView onScan={handleScan} />}>
      <View style={styles.frame} />
    </Viewfinder>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 230,
    height: 230,
    borderWidth: 3,
    borderColor: colors.heroHighlight,
    borderRadius: radii.hero,
    pointerEvents: 'none',
  },
}));
