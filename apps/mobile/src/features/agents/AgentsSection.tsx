import { useNavigation } from '@react-navigation/native';
import Bot from 'lucide-react-native/icons/bot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useMutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { AgentActivityRow } from './AgentActivityRow.tsx';
import { AGENT_SETTINGS_QUERY, useAgentTokenListQuery } from './queries.ts';

/** The agents' part of Settings. */
export function AgentsSection(): ReactElement {
  const navigation = useNavigation();
  const tokens = useAgentTokenListQuery().data?.items;
  const settings = useQuery(AGENT_SETTINGS_QUERY).data;
  const update = useMutation({
    sendRequest: (client, agentSeesDelivery: boolean) =>
      client.updateAgentSettings({ agentSeesDelivery }),
    resultQuery: AGENT_SETTINGS_QUERY,
    successMessage: ({ agentSeesDelivery }) =>
      agentSeesDelivery
        ? 'Agents can see delivery details'
        : 'Delivery details are hidden from agents',
  });
  return (
    <Section title="AI agents">
      <Card>
        <ListRow
          leading={<IconTile icon={Bot} />}
          title="Agents"
          value={tokens && `${tokens.length || 'None'} added`}
          hasChevron
          onPress={() => navigation.navigate('Agents')}
        />
        <AgentActivityRow onPress={() => navigation.navigate('AgentActivity')} />
        <SwitchRow
          leading={<IconTile icon={MapPin} />}
          title="Share delivery details"
          subtitle="Lets agents see names and addresses"
          value={settings?.agentSeesDelivery ?? false}
          isDisabled={!settings || update.isDisabled || update.isPending}
          onChange={update.run}
        />
      </Card>
    </Section>
  );
}
