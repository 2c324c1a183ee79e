import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button.tsx';
import { Sheet, type SheetProps } from './Sheet.tsx';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmButton: ButtonProps;
  /** Names what happens instead, such as "Keep product". */
  dismissLabel: string;
}

export function ConfirmSheet({
  confirmButton,
  dismissLabel,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button {...confirmButton} />
          <Button label={dismissLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    />
  );
}
