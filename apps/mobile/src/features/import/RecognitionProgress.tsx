import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';
import type { PageProgress } from './readPriceList.ts';

export function RecognitionProgress({
  pageIndex,
  pageCount,
  onCancel,
}: PageProgress & { onCancel: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <EmptyState
      icon={ScanText}
      title={`Reading page ${pageIndex + 1} of ${pageCount}`}
      message="The text is read on this device. You check every row before it’s saved."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Pages read"
        aria-valuemin={0}
        aria-valuemax={pageCount}
        aria-valuenow={pageIndex}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${((pageIndex + 0.5) / pageCount) * 100}%` }]} />
      </View>
      <Button label="Stop reading" variant="secondary" onPress={onCancel} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.accent },
}));
