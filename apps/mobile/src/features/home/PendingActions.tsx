import { useNavigation } from '@react-navigation/native';
import type { HomeSummary, PendingActionCounts } from '@shop/core/api/home';
import Banknote from 'lucide-react-native/icons/banknote';
import Bot from 'lucide-react-native/icons/bot';
import Check from 'lucide-react-native/icons/check';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { spacing } from '../../ui/theme.ts';
import { RecoveryKeyReminder } from '../backups/RecoveryKeyReminder.tsx';
import { useCanCustomersOrder } from '../profile/useCanCustomersOrder.ts';
import { PendingActionTile, type PendingAction } from './PendingActionTile.tsx';

function usePendingActions(counts: PendingActionCounts): PendingAction[] {
  const navigation = useNavigation();
  const { openDetail } = useDetailNavigation();
  return [
    {
      count: counts.paymentExceptions,
      label: 'Payment problem',
      pluralLabel: 'Payment problems',
      icon: TriangleAlert,
      tone: 'critical',
      onPress: () => openDetail({ name: 'PaymentExceptions' }),
    },
    {
      count: counts.unmatchedPayments,
      label: 'Unmatched payment',
      pluralLabel: 'Unmatched payments',
      icon: Banknote,
      tone: 'critical',
      onPress: () => openDetail({ name: 'UnmatchedPayments' }),
    },
    {
      count: counts.failedBackups,
      label: 'Failed backup',
      icon: DatabaseBackup,
      tone: 'critical',
      onPress: () => openDetail({ name: 'Backups' }),
    },
    {
      count: counts.ordersToFulfil,
      label: 'To fulfil',
      icon: Package,
      tone: 'success',
      onPress: () => navigation.navigate('Orders', { filter: 'paid' }),
    },
    {
      count: counts.manualPaymentsDue,
      label: 'Payment due',
      pluralLabel: 'Payments due',
      icon: Banknote,
      tone: 'attention',
      onPress: () => navigation.navigate('Orders', { filter: 'manual_payment_due' }),
    },
    {
      count: counts.customerApprovals,
      label: 'Approval',
      pluralLabel: 'Approvals',
      icon: ShieldCheck,
      tone: 'review',
      onPress: () => navigation.navigate('Inbox', { segment: 'customer' }),
    },
    {
      count: counts.agentChanges,
      label: 'Agent change',
      pluralLabel: 'Agent changes',
      icon: Bot,
      tone: 'info',
      onPress: () => navigation.navigate('Inbox', { segment: 'agent' }),
    },
    {
      count: counts.conversationsToReview,
      label: 'Chat',
      pluralLabel: 'Chats',
      icon: MessageCircle,
      tone: 'info',
      onPress: () => navigation.navigate('Inbox', { segment: 'chats' }),
    },
  ];
}

export function PendingActions({ summary }: { summary: HomeSummary }): ReactElement | null {
  const { pendingActionCounts, isRecoveryKeyStored, recentOrders } = summary;
  const actions = usePendingActions(pendingActionCounts).filter((action) => action.count > 0);
  const isEmpty = actions.length === 0 && isRecoveryKeyStored;
  const isBeingSetUp = !useCanCustomersOrder() && recentOrders.length === 0;
  if (isEmpty && isBeingSetUp) return null;

  return (
    <Section title="Needs you">
      {isEmpty && (
        <Card>
          <ListRow
            leading={<IconTile icon={Check} tone="success" />}
            title="You’re all caught up"
            subtitle="Nothing is waiting for you."
          />
        </Card>
      )}
      <View style={styles.grid}>
        {actions.map((action) => (
          <PendingActionTile key={action.label} {...action} />
        ))}
        {!isRecoveryKeyStored && (
          <View style={styles.fullWidth}>
            <RecoveryKeyReminder />
          </View>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
});
