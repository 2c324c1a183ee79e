import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { useWindowLayout } from './layout.ts';
import { useContentColumnStyle } from './Screen.tsx';
import { Text } from './Text.tsx';
import { MAX_TEXT_BUTTON_FONT_SCALE, TextButton } from './TextButton.tsx';
import { MIN_TOUCH_SIZE, spacing } from './theme.ts';

const CANCEL_BUTTON_WIDTH = 62;

/** True for the first screen of a tablet's detail pane, which has no screen to go back to. */
export const IsPaneRootContext = createContext(false);

interface LargeHeaderProps {
  title: string;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function LargeHeader({ title, children }: LargeHeaderProps): ReactElement {
  return (
    <View style={[useContentColumnStyle(), styles.header]}>
      <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.largeTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface ScreenHeaderProps extends LargeHeaderProps {
  /** Editors are left with Cancel, other screens with a back arrow. */
  dismissal?: 'back' | 'cancel';
}

function DismissButton({ dismissal }: Pick<ScreenHeaderProps, 'dismissal'>): ReactElement {
  const navigation = useNavigation();
  const handleDismiss = (): void => navigation.goBack();
  return dismissal === 'cancel' ? (
    <TextButton label="Cancel" variant="body" onPress={handleDismiss} />
  ) : (
    <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={handleDismiss} />
  );
}

function PhoneHeader({ title, dismissal, children }: ScreenHeaderProps): ReactElement {
  const isEditor = dismissal === 'cancel';
  const { fontScale } = useWindowDimensions();
  // Sides of equal width centre the title between buttons of different widths.
  const flexBasis =
    (isEditor ? CANCEL_BUTTON_WIDTH : MIN_TOUCH_SIZE) *
    clamp(fontScale, 1, MAX_TEXT_BUTTON_FONT_SCALE);
  const sideStyle = [styles.side, { flexBasis }];
  return (
    <View style={[styles.header, isEditor ? styles.textMargins : styles.iconMargins]}>
      <View style={sideStyle}>
        <DismissButton dismissal={dismissal} />
      </View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_BUTTON_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[sideStyle, styles.trailingSide]}>{children}</View>
    </View>
  );
}

/** Spans the content column, so that its buttons stay near the content on a wide window. */
function TabletHeader({ title, dismissal, children }: ScreenHeaderProps): ReactElement {
  const isPaneRoot = useContext(IsPaneRootContext);
  const isEditor = dismissal === 'cancel';
  return (
    <View style={[useContentColumnStyle(), styles.header]}>
      {!isEditor && !isPaneRoot && (
        <View style={styles.tabletBackButton}>
          <DismissButton />
        </View>
      )}
      <Text role="heading" variant="title" numberOfLines={2} style={styles.largeTitle}>
        {title}
      </Text>
      {isEditor && (
        <View style={styles.tabletCancelButton}>
          <DismissButton dismissal="cancel" />
        </View>
      )}
      {children}
    </View>
  );
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  return useWindowLayout().isSplit ? <TabletHeader {...props} /> : <PhoneHeader {...props} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  iconMargins: { paddingHorizontal: spacing.sm },
  textMargins: { paddingHorizontal: spacing.lg },
  largeTitle: { flex: 1, paddingLeft: spacing.xs },
  title: { flexShrink: 1 },
  tabletCancelButton: { marginHorizontal: spacing.sm },
  tabletBackButton: { marginHorizontal: -spacing.md },
  side: { flexGrow: 1, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
});
