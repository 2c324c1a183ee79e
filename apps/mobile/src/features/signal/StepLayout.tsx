import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { ScreenFooter, ScrollContent } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface StepLayoutProps {
  title: string;
  message: string;
  mainButton: ButtonProps;
  /** Shown above the button, where it is visible at any scroll position. */
  error?: ReactNode;
  children: ReactNode;
}

/** One step of a guided flow, with its main button above the keyboard. */
export function StepLayout({
  title,
  message,
  mainButton,
  error,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <>
      <ScrollContent>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollContent>
      <ScreenFooter>
        {error}
        <Button {...mainButton} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, padding: spacing.xs },
});
