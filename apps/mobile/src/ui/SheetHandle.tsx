import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, radii, spacing } from './theme.ts';

const MIN_DISMISS_DISTANCE = 80;

interface SheetHandleProps {
  /** Receives the downward distance in points, and 0 when the drag ends. */
  onDrag: (distance: number) => void;
  onDismiss: () => void;
}

/** The strip at the top of a bottom sheet, by which it is dragged down. */
export function SheetHandle({ onDrag, onDismiss }: SheetHandleProps): ReactElement {
  const styles = useStyles();
  const startY = useRef(0);

  function getDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startY.current);
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    startY.current = nativeEvent.pageY;
  }

  function handleRelease(event: GestureResponderEvent): void {
    if (getDistance(event) >= MIN_DISMISS_DISTANCE) onDismiss();
    onDrag(0);
  }

  return (
    <View
      testID="sheet-handle"
      style={styles.dragArea}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onDrag(getDistance(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => onDrag(0)}
    >
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dragArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  handle: { width: 38, height: 5, borderRadius: radii.full, backgroundColor: colors.separator },
}));
