import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from './theme.ts';

export const SEPARATOR_WIDTH = 1;

/** True inside a sheet, which has a card's own colour, so that the card needs an outline. */
export const IsOnSurfaceContext = createContext(false);

interface CardProps {
  children: ReactNode;
  /** Pads and spaces free-form content. Rows bring their own padding. */
  isPadded?: boolean;
  /** A virtualized list draws one card as a slice per row; only the outer slices are rounded. */
  isFirstSlice?: boolean;
  isLastSlice?: boolean;
}

export function Card({
  children,
  isPadded = false,
  isFirstSlice = true,
  isLastSlice = true,
}: CardProps): ReactElement {
  const styles = useStyles();
  const isOnSurface = useContext(IsOnSurfaceContext);
  return (
    <View
      style={[
        styles.card,
        isOnSurface && styles.outlined,
        isFirstSlice && styles.roundedTop,
        isLastSlice && styles.roundedBottom,
      ]}
    >
      <View style={isPadded ? styles.padded : isFirstSlice && styles.withoutFirstSeparator}>
        {children}
      </View>
    </View>
  );
}

/** Free-form content among the rows of a card. */
export function CardBlock({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().block}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, overflow: 'hidden' },
  outlined: { borderWidth: SEPARATOR_WIDTH, borderColor: colors.separator },
  roundedTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  roundedBottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.lg },
  // Every row has a separator above it, and the card clips the first one.
  withoutFirstSeparator: { marginTop: -SEPARATOR_WIDTH },
  block: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: SEPARATOR_WIDTH,
    borderTopColor: colors.separator,
  },
}));
