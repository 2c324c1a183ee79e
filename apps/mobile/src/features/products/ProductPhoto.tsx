import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { usePhotoUri } from '../../connection/usePhotoUri.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { TONES } from '../../ui/theme.ts';

interface ProductPhotoProps {
  name: string;
  photoId: string | null;
  size: number;
}

export function ProductPhoto({ name, photoId, size }: ProductPhotoProps): ReactElement {
  const uri = usePhotoUri(photoId);
  const borderRadius = size / 4;
  if (uri === null) {
    if (name.trim() === '') return <IconTile icon={ImageIcon} size={size} />;
    const tone = TONES[(name.codePointAt(0) ?? 0) % TONES.length];
    return <Monogram name={name} size={size} tone={tone} borderRadius={borderRadius} />;
  }
  return (
    <Image
      testID="product-photo"
      source={{ uri }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      style={{ width: size, height: size, borderRadius }}
    />
  );
}
