import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, useColors } from '../../ui/theme.ts';

export function ShopAvatar({ size }: { size: number }): ReactElement {
  return (
    <View style={[useStyles().avatar, { width: size, height: size }]}>
      <Store size={size / 2} color={useColors().heroHighlight} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.hero,
  },
}));
