import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { spacing } from '../../ui/theme.ts';

export function TranscriptSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[104, 60].map((replyHeight) => (
        <View key={replyHeight} style={styles.exchange}>
          <SkeletonBlock width="45%" height={38} />
          <View style={styles.reply}>
            <SkeletonBlock width="75%" height={replyHeight} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.sm, paddingTop: spacing.md },
  reply: { alignItems: 'flex-end' },
});
