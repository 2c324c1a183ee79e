import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonState, useMutation } from '../connection/useMutation.ts';
import { usePlatformServices } from '../platform/usePlatformServices.ts';
import { TextButton } from '../ui/TextButton.tsx';
import { spacing } from '../ui/theme.ts';

const MAX_PHOTO_SIZE_PIXELS = 1280;

interface PhotoFieldProps {
  photoId: string | null;
  onChange: (photoId: string | null) => void;
  /** Shows the photo, or its placeholder. */
  children: ReactElement;
}

/** Uploads a photo as soon as it is picked. It joins its record when the form is saved. */
export function PhotoField({ photoId, onChange, children }: PhotoFieldProps): ReactElement {
  const { filePicker, fileStore } = usePlatformServices();
  const upload = useMutation({
    async sendRequest(client) {
      const file = await filePicker.pickPhoto(MAX_PHOTO_SIZE_PIXELS);
      if (!file) return;
      const photo = await client
        .uploadPhoto(file.path)
        .finally(() => fileStore.deleteFile(file.path));
      onChange(photo.id);
    },
  });

  return (
    <View style={styles.row}>
      {children}
      <View style={styles.actions}>
        <TextButton
          label={photoId ? 'Change photo' : 'Add photo'}
          onPress={upload.run}
          {...getButtonState(upload)}
        />
        {photoId !== null && (
          <TextButton
            label="Remove photo"
            variant="body"
            color="critical"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  actions: { flex: 1, alignItems: 'flex-start' },
});
