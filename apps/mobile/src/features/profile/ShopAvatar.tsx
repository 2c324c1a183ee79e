import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { usePhotoUri } from '../../connection/usePhotoUri.ts';
import { createThemedStyles, radii, useColors } from '../../ui/theme.ts';
import { useProfileQuery } from './queries.ts';

export function ShopPhoto({
  photoId,
  size,
}: {
  photoId: string | null;
  size: number;
}): ReactElement {
  const colors = useColors();
  const uri = usePhotoUri(photoId);
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[useStyles().avatar, dimensions]}>
      {uri ? (
        <Image source={{ uri }} style={dimensions} />
      ) : (
        <Store size={size / 2} color={colors.heroHighlight} />
      )}
    </View>
  );
}

/** The shop's saved photo. */
export function ShopAvatar({ size }: { size: number }): ReactElement {
  return <ShopPhoto photoId={useProfileQuery().data?.photoId ?? null} size={size} />;
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.hero,
  },
}));
