import type { AgentChange } from '@shop/core/api/agentChanges';
import Bot from 'lucide-react-native/icons/bot';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import type { DetailRoute } from '../../navigation/useDetailNavigation.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ApprovalCardBody } from '../approvals/ApprovalCardBody.tsx';
import { getChangeTitle } from './describeChange.ts';
import { describeFields } from './describeFields.ts';
import { FieldDiff } from './FieldDiff.tsx';
import { findRecordRoute } from './findRecordRoute.ts';

interface ChangeCardProps {
  change: AgentChange;
  timeText: string;
  isDiscarded?: boolean;
  onOpenRecord: (route: DetailRoute) => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The content of the card of one proposal or logged edit. Its heading opens the record. */
export function ChangeCard({
  change,
  timeText,
  isDiscarded = false,
  onOpenRecord,
  children,
}: ChangeCardProps): ReactElement {
  const isDeletion = change.action === 'delete';
  const recordRoute = findRecordRoute(change);
  return (
    <>
      <ListRow
        leading={
          <IconTile icon={isDeletion ? Trash : Bot} tone={isDeletion ? 'critical' : 'info'} />
        }
        title={getChangeTitle(change)}
        titleLineCount={4}
        subtitle={`${change.agentName} · ${timeText}`}
        hasChevron={recordRoute !== null}
        onPress={recordRoute ? () => onOpenRecord(recordRoute) : undefined}
      />
      <ApprovalCardBody>
        {describeFields(change.changes, change.action, change).map((description) => (
          <FieldDiff key={description.label} {...description} isDiscarded={isDiscarded} />
        ))}
        {children}
      </ApprovalCardBody>
    </>
  );
}
