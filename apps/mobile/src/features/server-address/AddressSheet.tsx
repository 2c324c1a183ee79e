import { TransportError } from '@shop/client';
import { useState, type ReactElement } from 'react';
import { formatEndpoint, parseEndpoint, type Endpoint } from '../../connection/endpoints.ts';
import { useRefreshQueries, useSession } from '../../connection/sessionContext.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';

function describeProbeError(error: unknown): string {
  return error instanceof TransportError && error.code === 'pin_mismatch'
    ? 'Something answers at this address, but it isn’t your shop.'
    : 'Your shop doesn’t answer at this address. Check the address and your Wi-Fi or VPN.';
}

/** Takes an address from the owner, and saves it once the paired server has answered there. */
export function AddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { link, setCustomEndpoint } = useSession();
  const refreshQueries = useRefreshQueries();
  const showToast = useShowToast();
  const [text, setText] = useState(link.customEndpoint ? formatEndpoint(link.customEndpoint) : '');
  const [errorMessage, setErrorMessage] = useState<string>();

  const connection = useAsyncAction(
    async (endpoint: Endpoint) => {
      await setCustomEndpoint(endpoint);
      showToast('success', 'Connected to your shop');
      onClose();
      void refreshQueries();
    },
    (error) => setErrorMessage(describeProbeError(error)),
  );

  function handleChangeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function handleSubmit(): void {
    const endpoint = parseEndpoint(text, link.port);
    setErrorMessage(endpoint ? undefined : 'Enter a name or an IP address, such as 192.168.1.20.');
    if (endpoint) connection.run(endpoint);
  }

  return (
    <ConfirmSheet
      title="Enter an address"
      message="Use your computer’s VPN name, or the address that the shop server shows when it starts."
      confirmButton={{ label: 'Connect', onPress: handleSubmit, isBusy: connection.isPending }}
      dismissLabel="Cancel"
      onClose={onClose}
    >
      <TextField
        label="Name or IP address"
        value={text}
        error={errorMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </ConfirmSheet>
  );
}
