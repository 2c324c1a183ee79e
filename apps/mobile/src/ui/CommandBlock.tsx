import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { createThemedStyles, radii, spacing } from './theme.ts';
import { useCopyText } from './useCopyText.ts';

/** A terminal command that the owner runs on the shop's computer. */
export function CommandBlock({ command }: { command: string }): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={styles.block}>
      {/* Each word is a text of its own, so that a line never breaks at a hyphen. */}
      <View accessible aria-label={command} style={styles.words}>
        {command.split(' ').map((word, index) => (
          <Text key={index} variant="secondary" style={styles.word}>
            {word}
          </Text>
        ))}
      </View>
      <IconButton
        icon={Copy}
        label="Copy command"
        variant="plain"
        onPress={() => copyText(command, 'Command copied')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  word: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
