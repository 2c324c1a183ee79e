import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, type ContentWidth } from './layout.ts';
import { createThemedStyles, spacing } from './theme.ts';
import { useRefreshControl } from './useRefreshControl.tsx';

const ContentWidthContext = createContext<ContentWidth>('page');

/** True where a tab bar below the screen already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(HasTabBarContext) ? 0 : bottom;
}

/** The screen margins, and the centring on wide windows. */
export function useContentColumnStyle(): ViewStyle {
  const maxWidth = MAX_CONTENT_WIDTH[useContext(ContentWidthContext)];
  return { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: spacing.lg };
}

/** The root of every screen: background, top safe area and keyboard avoidance. */
export function Screen({
  children,
  width = 'page',
}: {
  children: ReactNode;
  width?: ContentWidth;
}): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: Math.max(top, spacing.sm) }]}
    >
      <ContentWidthContext value={width}>{children}</ContentWidthContext>
    </KeyboardAvoidingView>
  );
}

/** Content that does not scroll, such as a search field above a list. */
export function ContentColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={[useContentColumnStyle(), useStyles().column]}>{children}</View>;
}

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<void>;
}

export function ScrollContent({ children, onRefresh }: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      contentContainerStyle={[useContentColumnStyle(), useStyles().column, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the main buttons at the bottom of a screen, above the keyboard and the home bar. */
export function ScreenFooter({
  children,
  isPlain = false,
}: {
  children: ReactNode;
  isPlain?: boolean;
}): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View style={!isPlain && styles.footerSurface}>
      <View style={[useContentColumnStyle(), styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
  footerSurface: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
