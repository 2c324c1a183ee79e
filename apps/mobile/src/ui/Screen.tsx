import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, type ContentWidth } from './layout.ts';
import { createThemedStyles, spacing } from './theme.ts';
import { ToastHost } from './toast/ToastHost.tsx';
import { useRefreshControl } from './useRefreshControl.tsx';

/** Leaves room for a toast below the last row. */
const SCROLL_END_PADDING = 64;

const ContentWidthContext = createContext<ContentWidth>('page');
const SetFooterHeightContext = createContext<(height: number) => void>(noop);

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

export function useScrollContentStyle(): ViewStyle {
  return { ...useContentColumnStyle(), paddingBottom: useBottomInset() + SCROLL_END_PADDING };
}

/**
 * The root of every screen: background, top safe area and keyboard avoidance. It shows toasts above
 * its footer, the tab bar and the keyboard.
 */
export function Screen({
  children,
  width = 'page',
}: {
  children: ReactNode;
  width?: ContentWidth;
}): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const toastOffset = Math.max(footerHeight, useBottomInset()) + spacing.md;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: Math.max(top, spacing.sm) }]}
    >
      <View style={styles.content}>
        <ContentWidthContext value={width}>
          <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
        </ContentWidthContext>
        {isFocused && <ToastHost position={{ bottom: toastOffset }} />}
      </View>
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
  return (
    <ScrollView
      contentContainerStyle={[useStyles().column, useScrollContentStyle()]}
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
  const setFooterHeight = useContext(SetFooterHeightContext);
  useLayoutEffect(() => () => setFooterHeight(0), [setFooterHeight]);
  return (
    <View
      testID="screen-footer"
      style={!isPlain && styles.footerSurface}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <View style={[useContentColumnStyle(), styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  column: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
  footerSurface: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
