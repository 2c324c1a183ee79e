import { useNavigation } from '@react-navigation/native';
import { ACCESS_MODES, type ShopProfile } from '@shop/core/api/profile';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { SelectSheet } from '../../ui/SelectSheet.tsx';
import { ACCESS_MODE_TEXTS } from './accessModes.ts';
import { useSetProfileField } from './queries.ts';

const ACCESS_TITLE = 'Who can order';
const ACCESS_CHOICES = ACCESS_MODES.map((value) => ({
  value,
  label: ACCESS_MODE_TEXTS[value].label,
}));

export function AccessSection({ profile }: { profile: ShopProfile }): ReactElement {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const setAccess = useSetProfileField('access', {
    successMessage: ({ access }) => ACCESS_MODE_TEXTS[access].successMessage,
  });
  const { shortLabel, explanation } = ACCESS_MODE_TEXTS[profile.access];
  return (
    <>
      <Section title="Access">
        <Card>
          <ListRow
            leading={<IconTile icon={profile.access === 'open' ? LockOpen : Lock} tone="review" />}
            title={ACCESS_TITLE}
            value={shortLabel}
            hasChevron
            isDisabled={setAccess.isDisabled || setAccess.isPending}
            onPress={() => setIsChoosing(true)}
          />
          <ListRow
            leading={<IconTile icon={Ticket} tone="attention" />}
            title="Invites"
            value={profile.invites.length === 0 ? 'None' : String(profile.invites.length)}
            hasChevron
            onPress={() => navigation.navigate('Invites')}
          />
        </Card>
      </Section>
      <Footnote>{explanation}</Footnote>
      {isChoosing && (
        <SelectSheet
          title={ACCESS_TITLE}
          choices={ACCESS_CHOICES}
          value={profile.access}
          onChange={setAccess.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
