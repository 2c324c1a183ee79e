import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { Image, Pressable, ScrollView, View } from 'react-native';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing, useColors } from '../theme.ts';
import type { CapturedPages } from './useCapturedPages.ts';

interface PageThumbnailsProps {
  pages: CapturedPages;
  isDisabled: boolean;
}

/** The captured pages in a row. Pressing one removes it. */
export function PageThumbnails({ pages, isDisabled }: PageThumbnailsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fileStore } = usePlatformServices();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
    >
      {pages.paths.map((path, index) => (
        <Pressable
          key={path}
          role="button"
          aria-label={`Remove page ${index + 1}`}
          disabled={isDisabled}
          onPress={() => pages.removePage(path)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Image
            source={{ uri: fileStore.getFileUri(path) }}
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            style={styles.thumbnail}
          />
          <View style={styles.removeMark}>
            <X size={13} strokeWidth={3} color={colors.background} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
  thumbnail: {
    width: 56,
    height: 72,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
