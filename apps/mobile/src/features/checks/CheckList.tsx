import { useNavigation } from '@react-navigation/native';
import type { Check } from '@shop/core/api/checks';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useProductOptions } from '../products/useProductOptions.ts';
import { CHECK_TYPE_DEFINITIONS } from './checkTypes.ts';
import { describeCheckScope } from './describeCheckScope.ts';

const ENABLED_BADGE = <Badge label="On" tone="success" />;
const DISABLED_BADGE = <Badge label="Off" tone="neutral" />;

export function CheckList({ checks }: { checks: Check[] }): ReactElement {
  const navigation = useNavigation();
  const productOptions = useProductOptions();
  return (
    <Card>
      {checks.map((check) => {
        const { label, icon } = CHECK_TYPE_DEFINITIONS[check.type];
        return (
          <ListRow
            key={check.id}
            leading={<IconTile icon={icon} tone={check.enabled ? 'review' : 'neutral'} />}
            title={`${label} · ${describeCheckScope(check, productOptions)}`}
            titleLineCount={2}
            subtitle={check.message}
            subtitleLineCount={2}
            trailing={check.enabled ? ENABLED_BADGE : DISABLED_BADGE}
            onPress={() => navigation.navigate('CheckEditor', { checkId: check.id })}
          />
        );
      })}
    </Card>
  );
}
