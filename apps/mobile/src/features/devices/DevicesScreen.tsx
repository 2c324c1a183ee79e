import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { Card } from '../../ui/Card.tsx';
import { CommandBlock } from '../../ui/CommandBlock.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/Section.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { DeviceList } from './DeviceList.tsx';
import { useDeviceListQuery } from './queries.ts';

const DEVICES_SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={2} />
    <SkeletonBlock height={128} />
  </Skeleton>
);

export function DevicesScreen(): ReactElement {
  const refreshQueries = useRefreshQueries();
  return (
    <Screen width="form">
      <ScreenHeader title="Devices" />
      <OfflineBanner />
      <QueryContent query={useDeviceListQuery()} skeleton={DEVICES_SKELETON}>
        {({ items }) => (
          <ScrollContent onRefresh={refreshQueries}>
            <DeviceList devices={items} />
            <Section title="Add a phone or tablet">
              <Card isPadded>
                <Text variant="secondary" color="textSecondary">
                  Run this on your shop’s computer, then scan the QR with the app on the new device.
                </Text>
                <CommandBlock command="npm run admin -- pair" />
              </Card>
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
