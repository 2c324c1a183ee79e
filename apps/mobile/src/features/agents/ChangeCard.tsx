import type { AgentChange } from '@shop/core/api/agentChanges';
import Bot from 'lucide-react-native/icons/bot';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { spacing } from '../../ui/theme.ts';
import { getChangeTitle } from './describeChange.ts';
import { describeFields } from './describeFields.ts';
import { FieldDiff } from './FieldDiff.tsx';

interface ChangeCardProps {
  change: AgentChange;
  timeText: string;
  isDiscarded?: boolean;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The content of the card of one proposal or logged edit. */
export function ChangeCard({
  change,
  timeText,
  isDiscarded = false,
  children,
}: ChangeCardProps): ReactElement {
  const isDeletion = change.action === 'delete';
  return (
    <>
      <ListRow
        leading={
          <IconTile icon={isDeletion ? Trash : Bot} tone={isDeletion ? 'critical' : 'info'} />
        }
        title={getChangeTitle(change)}
        titleLineCount={4}
        subtitle={`${change.agentName} · ${timeText}`}
      />
      <View style={styles.body}>
        {describeFields(change.changes, change.action, change).map((description) => (
          <FieldDiff key={description.label} {...description} isDiscarded={isDiscarded} />
        ))}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
