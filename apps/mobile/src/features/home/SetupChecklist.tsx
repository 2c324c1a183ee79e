import { useNavigation } from '@react-navigation/native';
import type { ShopReadiness } from '@shop/core/api/home';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { CheckCircle } from '../../ui/CheckCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { isMessengerSetUp } from '../server/messengerStatus.ts';
import { useServerStatusQuery } from '../server/queries.ts';

interface SetupStep {
  title: string;
  hint: string;
  isDone: boolean;
  onPress: () => void;
}

/** The steps before a shop can open. It renders nothing once all are done. */
export function SetupChecklist({ readiness }: { readiness: ShopReadiness }): ReactElement | null {
  const navigation = useNavigation();
  const { openDetail } = useDetailNavigation();
  const profile = useProfileQuery().data;
  const status = useServerStatusQuery().data;
  if (!profile || !status) return null;

  const steps: SetupStep[] = [
    {
      title: 'Name your shop',
      hint: 'And check its currency',
      isDone: profile.name !== '',
      onPress: () => openDetail({ name: 'ShopDetails' }),
    },
    {
      title: 'Connect Signal',
      hint: 'Where customers chat with your shop',
      isDone: isMessengerSetUp(status.messenger),
      onPress: () => openDetail({ name: 'ConnectSignal' }),
    },
    {
      title: 'Add products',
      hint: 'Type them in or import a price list',
      isDone: readiness.hasProduct,
      onPress: () => navigation.navigate('Products'),
    },
    {
      title: 'Add a delivery option',
      hint: 'Post, courier or pickup',
      isDone: readiness.hasDeliveryOption,
      onPress: () => openDetail({ name: 'DeliveryOptionEditor', params: {} }),
    },
    {
      title: 'Choose how to get paid',
      hint: 'Customers pay after they confirm',
      isDone: readiness.hasPaymentMethod,
      onPress: () => openDetail({ name: 'Payments' }),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Section
      title="Get ready to open"
      action={
        <Text
          variant="secondaryStrong"
          color="accent"
          maxFontSizeMultiplier={1.5}
        >{`${doneCount} of ${steps.length}`}</Text>
      }
    >
      <Card>
        {steps.map(({ title, hint, isDone, onPress }) =>
          isDone ? (
            <ListRow
              key={title}
              leading={<CheckCircle isChecked label="Done" />}
              title={title}
              titleColor="textSecondary"
            />
          ) : (
            <ListRow
              key={title}
              leading={<CheckCircle isChecked={false} />}
              title={title}
              subtitle={hint}
              hasChevron
              onPress={onPress}
            />
          ),
        )}
      </Card>
    </Section>
  );
}
