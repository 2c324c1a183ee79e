import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { getButtonState } from '../../connection/useMutation.ts';
import { DestructiveButton } from '../../forms/DestructiveButton.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { isMessengerSetUp } from '../server/messengerStatus.ts';
import { useServerStatusQuery } from '../server/queries.ts';
import { LinkCodeStep } from './LinkCodeStep.tsx';
import { useAlertSettingsQuery, useCreateAlertLinkCode, useUnlinkAlertAccount } from './queries.ts';

const ALERTS_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={280} />
    <SkeletonBlock height={52} />
  </Skeleton>
);

function UnlinkedState({ hasMessenger }: { hasMessenger: boolean }): ReactElement {
  const navigation = useNavigation();
  const codeCreation = useCreateAlertLinkCode();
  return (
    <EmptyState
      icon={Bell}
      tone="info"
      title="Never miss an order"
      message="Get a short Signal message wherever you are. It never includes customer details."
    >
      {hasMessenger ? (
        <Button
          label="Set up alerts"
          onPress={codeCreation.run}
          {...getButtonState(codeCreation)}
        />
      ) : (
        <Button label="Connect Signal first" onPress={() => navigation.navigate('ConnectSignal')} />
      )}
    </EmptyState>
  );
}

function LinkedState({ displayName }: { displayName: string }): ReactElement {
  const unlink = useUnlinkAlertAccount();
  const accountName = displayName ? `${displayName} on Signal` : 'your Signal account';
  return (
    <EmptyState
      icon={BellRing}
      title="Order alerts are on"
      message={`Your shop messages ${accountName} when something needs you.`}
    >
      <DestructiveButton
        label="Turn off alerts"
        confirmation={{
          title: 'Turn off order alerts?',
          message: `Your shop stops sending alerts to ${accountName}.`,
          dismissLabel: 'Keep alerts on',
        }}
        mutation={unlink}
      />
    </EmptyState>
  );
}

export function OrderAlertsScreen(): ReactElement {
  const query = combineQueries(useAlertSettingsQuery(), useServerStatusQuery());
  return (
    <Screen width="form">
      <ScreenHeader title="Order alerts" />
      <OfflineBanner />
      <QueryContent query={query} skeleton={ALERTS_SKELETON}>
        {([{ linkedAccount, linkCode }, { messenger }]) => {
          if (linkedAccount) return <LinkedState displayName={linkedAccount.displayName} />;
          if (linkCode) return <LinkCodeStep code={linkCode} />;
          return <UnlinkedState hasMessenger={isMessengerSetUp(messenger)} />;
        }}
      </QueryContent>
    </Screen>
  );
}
