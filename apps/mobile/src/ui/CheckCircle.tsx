import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, useColors } from './theme.ts';

interface CheckCircleProps {
  isChecked: boolean;
  /** For screen readers, where the surrounding row does not give the state. */
  label?: string;
}

export function CheckCircle({ isChecked, label }: CheckCircleProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible={label !== undefined}
      aria-label={label}
      style={[styles.circle, isChecked && styles.checked]}
    >
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
