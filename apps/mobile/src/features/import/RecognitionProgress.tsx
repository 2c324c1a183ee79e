import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { spacing } from '../../ui/theme.ts';
import type { TaskProgress } from '../../ui/useTask.ts';

export function RecognitionProgress({
  index,
  count,
  onCancel,
}: TaskProgress & { onCancel: () => void }): ReactElement {
  return (
    <EmptyState
      icon={ScanText}
      title={`Reading page ${index + 1} of ${count}`}
      message="The text is read on this device. You check every row before it’s saved."
    >
      <View style={styles.controls}>
        {/* The current page counts as half read, so the bar is never empty. */}
        <ProgressBar label="Pages read" percent={((index + 0.5) / count) * 100} />
        <Button label="Stop reading" variant="secondary" onPress={onCancel} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xl } });
