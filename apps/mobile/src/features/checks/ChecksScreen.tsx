import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline, useRefreshQueries } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { useOnDeviceAi } from '../settings/useOnDeviceAi.ts';
import { CheckList } from './CheckList.tsx';
import { useCheckListQuery } from './queries.ts';

export function ChecksScreen({ navigation }: DetailScreenProps<'Checks'>): ReactElement {
  const refreshQueries = useRefreshQueries();
  const hasAssistant = useOnDeviceAi().languageModel !== null;
  const isDisabled = useIsOffline();
  const addButton = {
    label: 'Add check',
    isDisabled,
    onPress: () => navigation.navigate('CheckEditor', {}),
  };
  const assistantButton = { isDisabled, onPress: () => navigation.navigate('SetupAssistant') };
  return (
    <Screen width="form">
      <ScreenHeader title="Checks">
        <IconButton {...addButton} icon={Plus} variant="plain" />
      </ScreenHeader>
      <OfflineBanner />
      <QueryContent query={useCheckListQuery()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              tone="review"
              title="Ask before you sell"
              message="Have customers confirm their age, accept terms, or show a licence or ID first."
            >
              <Button {...addButton} />
              {hasAssistant && (
                <Button
                  {...assistantButton}
                  label="Setup assistant"
                  icon={Sparkles}
                  variant="secondary"
                />
              )}
            </EmptyState>
          ) : (
            <ScrollContent onRefresh={refreshQueries}>
              <CheckList checks={items} />
              <Footnote>A customer who has passed isn’t asked again.</Footnote>
              {hasAssistant && (
                <Card>
                  <ListRow
                    {...assistantButton}
                    leading={<IconTile icon={Sparkles} tone="success" />}
                    title="Setup assistant"
                    subtitle="Describe your rules, and review the checks it drafts."
                    hasChevron
                  />
                </Card>
              )}
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
