import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Card } from './Card.tsx';
import { ContentColumn } from './Screen.tsx';
import { createThemedStyles, radii, spacing } from './theme.ts';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width = '100%', height }: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={12} />
            <SkeletonBlock width="40%" height={10} />
          </View>
          <SkeletonBlock width={64} height={18} />
        </View>
      ))}
    </Card>
  );
}

export function SkeletonSection({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View style={useStyles().section}>
      <SkeletonBlock width={110} height={16} />
      <SkeletonRows rowCount={rowCount} />
    </View>
  );
}

/** The loading state of a screen. By default it has the shape of a list. */
export function Skeleton({
  children = <SkeletonRows rowCount={6} />,
}: {
  children?: ReactNode;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={useStyles().container}>
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  block: { backgroundColor: colors.surfaceMuted, borderRadius: radii.hero },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  section: { gap: spacing.md, paddingTop: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
