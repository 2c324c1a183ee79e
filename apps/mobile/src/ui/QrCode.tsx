import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  text: string;
  size: number;
  /** Read by screen readers. */
  label: string;
}

// Scanners need dark modules on a light ground, so these colours do not follow the theme.
const MODULE_COLOR = '#0C3B30';
const BACKGROUND_COLOR = '#FFFFFF';

export function QrCode({ text, size, label }: QrCodeProps): ReactElement {
  const { moduleCount, pathData } = useMemo(() => {
    const { data } = encode(text, { ecc: 'M', border: 2 });
    const squares = data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { moduleCount: data.length, pathData: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} fill={BACKGROUND_COLOR} />
        <Path d={pathData} fill={MODULE_COLOR} />
      </Svg>
    </View>
  );
}
