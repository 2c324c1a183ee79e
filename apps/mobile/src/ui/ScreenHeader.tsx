import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { useContentColumnStyle } from './Screen.tsx';
import { Text } from './Text.tsx';
import { TextButton } from './TextButton.tsx';
import { HEADER_HEIGHT, spacing } from './theme.ts';

/** True for the first screen of a tablet's detail pane, which has no screen to go back to. */
export const IsPaneRootContext = createContext(false);

interface LargeHeaderProps {
  title: string;
  variant?: 'largeTitle' | 'title';
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function LargeHeader({
  title,
  variant = 'largeTitle',
  children,
}: LargeHeaderProps): ReactElement {
  return (
    <View style={[useContentColumnStyle(), styles.header]}>
      <Text
        role="heading"
        variant={variant}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.largeTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface ScreenHeaderProps extends Omit<LargeHeaderProps, 'variant'> {
  /** Editors are left with Cancel, other screens with a back arrow. */
  dismissal?: 'back' | 'cancel';
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  if (useContext(IsPaneRootContext)) {
    return (
      <LargeHeader title={title} variant="title">
        {children}
      </LargeHeader>
    );
  }
  const handleDismiss = (): void => navigation.goBack();
  return (
    <View style={[styles.header, dismissal === 'back' ? styles.iconMargins : styles.textMargins]}>
      <View style={styles.side}>
        {dismissal === 'back' ? (
          <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={handleDismiss} />
        ) : (
          <TextButton label="Cancel" variant="body" onPress={handleDismiss} />
        )}
      </View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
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
  side: { flexGrow: 1, flexBasis: 80, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
});
