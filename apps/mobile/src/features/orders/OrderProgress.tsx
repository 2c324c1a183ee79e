import type { Order } from '@shop/core/api/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimeOrDate } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { useIsLargeText, useIsNarrowWindow } from '../../ui/layout.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';

// Three labels share the card's width.
const MAX_STEP_FONT_SCALE = 1.3;

function getPaidLabel({ paidAt, paymentMethod }: Order): string {
  const hasNamedMethod = paymentMethod === 'card' || paymentMethod === 'crypto';
  return paidAt && hasNamedMethod ? `Paid by ${paymentMethod}` : 'Paid';
}

function formatStepTime(completedAt: string | null, isNextStep: boolean): string {
  if (completedAt) return formatTimeOrDate(completedAt);
  return isNextStep ? 'Next' : 'Later';
}

export function OrderProgress({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const stepStyle = useIsLargeText() || isNarrow ? styles.fittedStep : styles.equalStep;
  const steps = [
    { label: 'Confirmed', completedAt: order.confirmedAt },
    { label: getPaidLabel(order), completedAt: order.paidAt },
    { label: 'Fulfilled', completedAt: order.fulfilledAt },
  ];
  const nextStepIndex = steps.findIndex((step) => step.completedAt === null);
  return (
    <Card isPadded>
      <View style={styles.steps}>
        {steps.map(({ label, completedAt }, index) => (
          <View key={label} accessible style={stepStyle}>
            <View style={[styles.bar, completedAt !== null && styles.completedBar]} />
            <Text
              variant="secondaryStrong"
              color={completedAt ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
            >
              {label}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
            >
              {formatStepTime(completedAt, index === nextStepIndex)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { flexDirection: 'row', gap: 6 },
  equalStep: { flex: 1 },
  fittedStep: { flexGrow: 1, flexShrink: 1, minWidth: '25%' },
  bar: {
    height: 5,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  completedBar: { backgroundColor: colors.accent },
}));
