import { useNavigation } from '@react-navigation/native';
import type { ServerStatus } from '@shop/core/api/status';
import { compact } from 'es-toolkit/array';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { describeMessengerStatus } from './messengerStatus.ts';
import { ServiceStatusRow } from './ServiceStatusRow.tsx';

export function MessengerRows({ status }: { status: ServerStatus }): ReactElement {
  const navigation = useNavigation();
  const { messenger, undeliveredMessageCount } = status;
  const { badge, advice, remedy } = describeMessengerStatus(messenger);
  const { phoneNumber, version } = messenger;
  return (
    <>
      <ServiceStatusRow
        icon={MessageCircle}
        iconTone="info"
        title="Signal"
        detail={compact([phoneNumber, version && `signal-cli ${version}`]).join('\n')}
        badge={badge}
        advice={advice}
        action={
          remedy && { label: remedy.label, onPress: () => navigation.navigate(remedy.screenName) }
        }
      />
      {undeliveredMessageCount > 0 && (
        <ServiceStatusRow
          icon={Send}
          iconTone="attention"
          title={formatCount(undeliveredMessageCount, 'message')}
          badge={{ label: 'Not delivered', tone: 'attention' }}
          advice="See why, then try again or cancel."
          action={{
            label: 'Review messages',
            onPress: () => navigation.navigate('UndeliveredMessages'),
          }}
        />
      )}
    </>
  );
}
