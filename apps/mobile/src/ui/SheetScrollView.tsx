import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, spacing } from './theme.ts';

/** A sheet's content. While it overflows, a separator marks where it scrolls out of view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = contentHeight - viewportHeight > 1;
  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      <View style={[styles.separator, !hasOverflow && styles.hidden]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  separator: { height: 1, backgroundColor: colors.separator },
  hidden: { opacity: 0 },
}));
