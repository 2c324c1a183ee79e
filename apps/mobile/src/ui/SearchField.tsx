import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useColors,
} from './theme.ts';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Search size={19} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
