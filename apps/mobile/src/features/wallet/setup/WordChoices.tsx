import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../../ui/layout.ts';
import { Text } from '../../../ui/Text.tsx';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../../../ui/theme.ts';

interface WordChoicesProps {
  /** Read by screen readers before each word. */
  label: string;
  words: string[];
  selectedWord?: string;
  onSelect: (word: string) => void;
}

export function WordChoices({
  label,
  words,
  selectedWord,
  onSelect,
}: WordChoicesProps): ReactElement {
  const styles = useStyles();
  // With large text, each choice is as wide as its word and the row wraps.
  const flexBasis = useIsLargeText() ? 'auto' : '30%';
  return (
    <View style={styles.row}>
      {words.map((word) => (
        <Pressable
          key={word}
          role="button"
          aria-label={`${label}: ${word}`}
          aria-selected={word === selectedWord}
          onPress={() => onSelect(word)}
          style={({ pressed }) => [
            styles.choice,
            { flexBasis },
            word === selectedWord && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="secondaryStrong" color={word === selectedWord ? 'background' : 'text'}>
            {word}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.text },
  pressed: { opacity: PRESSED_OPACITY },
}));
