import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QrCode } from '../../ui/QrCode.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme.ts';

/** A laptop that shows a QR, and a phone that scans it. */
export function PairingIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.laptop}>
        <View style={styles.lid}>
          <View style={styles.display}>
            <QrCode
              text="This is only a picture. Scan the QR on your computer."
              size={96}
              label="Example QR"
            />
          </View>
        </View>
        <View style={styles.base} />
      </View>
      <View style={styles.phone}>
        <ScanLine size={30} color={useColors().hero} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  laptop: { alignItems: 'center', gap: 2, marginBottom: spacing.sm },
  lid: { padding: 5, borderRadius: radii.tile, backgroundColor: colors.heroBar },
  display: {
    paddingHorizontal: 38,
    paddingVertical: spacing.sm,
    borderRadius: 6,
    backgroundColor: colors.heroText,
  },
  base: {
    width: 212,
    height: 8,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.heroBar,
  },
  phone: {
    width: 56,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.heroHighlight,
  },
}));
