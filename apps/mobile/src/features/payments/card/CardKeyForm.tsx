import { useNavigation } from '@react-navigation/native';
import { connectCardSchema } from '@shop/core/api/payments';
import type { ReactElement } from 'react';
import { getButtonState } from '../../../connection/useMutation.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import { useKeyInput } from '../useKeyInput.ts';

export function CardKeyForm({ isReplacement }: { isReplacement: boolean }): ReactElement {
  const navigation = useNavigation();
  const { fieldProps, submission } = useKeyInput({
    schema: connectCardSchema.shape.secretKey,
    sendRequest: (client, secretKey) => client.connectCard({ secretKey }),
    successMessage: 'Stripe is connected',
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Card isPadded>
      <TextField
        {...fieldProps}
        label={isReplacement ? 'New secret key' : 'Secret key'}
        placeholder="sk_live_…"
        hint="Only your shop server keeps it, encrypted."
        secureTextEntry
      />
      <Button
        label={isReplacement ? 'Test and replace' : 'Test and connect'}
        variant={isReplacement ? 'secondary' : 'primary'}
        onPress={() => submission.run(fieldProps.value)}
        {...getButtonState(submission)}
      />
    </Card>
  );
}
