import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from './Button.tsx';
import { ScreenFooter, ScrollContent } from './Screen.tsx';
import { StepIntroduction } from './StepIntroduction.tsx';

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
        <StepIntroduction title={title} message={message} />
        {children}
      </ScrollContent>
      <ScreenFooter>
        {error}
        <Button {...mainButton} />
      </ScreenFooter>
    </>
  );
}
