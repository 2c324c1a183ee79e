import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../connection/usePhotoUri.ts';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useColors } from '../../ui/theme.ts';

interface FieldValueProps {
  tone: 'neutral' | 'success';
  caption?: string;
  photoId?: string;
  /** True when it shares a row with the other value. */
  isInline: boolean;
  children: ReactNode;
}

/** One side of a `FieldDiff`. */
export function FieldValue({
  tone,
  caption,
  photoId,
  isInline,
  children,
}: FieldValueProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Fill`];
  const photoUri = usePhotoUri(photoId ?? null);
  return (
    <View style={[styles.value, isInline && styles.column, { backgroundColor }]}>
      {caption !== undefined && (
        <Text variant="captionStrong" color={tone}>
          {caption}
        </Text>
      )}
      {children}
      {photoUri !== null && (
        <Image
          testID="changed-photo"
          source={{ uri: photoUri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.tile },
  column: { flex: 1, alignSelf: 'stretch' },
  photo: { width: 80, height: 80, marginVertical: spacing.xs, borderRadius: radii.tile },
});
