import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii } from '../../ui/theme.ts';
import { useInboxCount } from './useInboxChoices.ts';

const MAX_SHOWN_COUNT = 99;

export function InboxCountBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const pendingCount = useInboxCount();
  if (pendingCount === 0) return null;
  return (
    <View testID="inbox-count" style={[styles.badge, style]}>
      <Text variant="captionStrong" color="onCritical" numberOfLines={1} allowFontScaling={false}>
        {pendingCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : pendingCount}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.critical,
  },
}));
