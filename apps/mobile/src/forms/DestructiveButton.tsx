import type { ReactElement } from 'react';
import {
  ConfirmedActionButton,
  type ConfirmedActionButtonProps,
} from './ConfirmedActionButton.tsx';

export function DestructiveButton(
  props: Omit<ConfirmedActionButtonProps, 'variant'>,
): ReactElement {
  return <ConfirmedActionButton {...props} variant="destructiveSecondary" />;
}
