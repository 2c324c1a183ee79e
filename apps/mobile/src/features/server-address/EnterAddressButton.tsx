import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { AddressSheet } from './AddressSheet.tsx';

export function EnterAddressButton(props: Pick<ButtonProps, 'label' | 'variant'>): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button {...props} onPress={() => setIsEditing(true)} />
      {isEditing && <AddressSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
