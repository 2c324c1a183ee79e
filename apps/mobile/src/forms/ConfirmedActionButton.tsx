import type { ReactElement } from 'react';
import { getButtonState, type Mutation } from '../connection/useMutation.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { ConfirmedAction, type Confirmation } from './ConfirmedAction.tsx';

export interface ConfirmedActionButtonProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant'
> {
  /** `confirmLabel` defaults to the button's label. */
  confirmation: Omit<Confirmation, 'confirmLabel'> & { confirmLabel?: string };
  mutation: Mutation;
}

/** Runs `mutation` once the owner has confirmed it in a sheet. */
export function ConfirmedActionButton({
  confirmation,
  mutation,
  ...buttonProps
}: ConfirmedActionButtonProps): ReactElement {
  return (
    <ConfirmedAction
      confirmation={{ confirmLabel: buttonProps.label, ...confirmation }}
      isDestructive={buttonProps.variant === 'destructiveSecondary'}
      onConfirm={mutation.run}
    >
      {(openSheet) => <Button {...buttonProps} onPress={openSheet} {...getButtonState(mutation)} />}
    </ConfirmedAction>
  );
}
