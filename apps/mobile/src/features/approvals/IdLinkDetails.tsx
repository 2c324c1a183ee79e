import { getHttpsHost } from '@shop/core/text/getHttpsHost';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing, useColors } from '../../ui/theme.ts';
import { useOpenUrl } from '../../ui/useOpenUrl.ts';
import { DetailLine } from './DetailLine.tsx';

function ResultLink({ link, host }: { link: string; host: string }): ReactElement {
  const openUrl = useOpenUrl();
  const colors = useColors();
  const confirmation = {
    title: `Open ${host}?`,
    message: `A customer sent this link. Open it only if that is your ID provider’s address.\n\n${link}`,
    confirmLabel: 'Open link',
    dismissLabel: 'Don’t open',
  };
  return (
    <ConfirmedAction confirmation={confirmation} onConfirm={() => openUrl(link)}>
      {(openSheet) => (
        <Pressable
          role="link"
          onPress={openSheet}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Text variant="secondaryStrong" color="accent" style={styles.host}>
            {host}
          </Text>
          <ExternalLink size={15} color={colors.accent} />
        </Pressable>
      )}
    </ConfirmedAction>
  );
}

/** `link` comes from a customer, so it opens only if it is https and after its host is shown. */
export function IdLinkDetails({ link }: { link: string | null }): ReactElement {
  if (link === null) {
    return (
      <Notice
        tone="neutral"
        message="They say they’ve finished, and sent no link. Look for the result at your ID provider."
      />
    );
  }
  const host = getHttpsHost(link);
  return (
    <>
      <DetailLine label="Result link">
        {host === null ? link : <ResultLink link={link} host={host} />}
      </DetailLine>
      {host === null && (
        <Notice
          tone="attention"
          icon={TriangleAlert}
          message="This link doesn’t look safe, so the app won’t open it."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  host: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
