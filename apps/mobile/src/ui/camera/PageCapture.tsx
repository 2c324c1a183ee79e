import Camera from 'lucide-react-native/icons/camera';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CaptureHandle } from '../../platform/Camera.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button, ButtonRow, type ButtonProps } from '../Button.tsx';
import { ScreenFooter } from '../Screen.tsx';
import { Text } from '../Text.tsx';
import { createThemedStyles, radii, spacing } from '../theme.ts';
import { useShowToast } from '../toast/useShowToast.ts';
import { useAsyncAction } from '../useAsyncAction.ts';
import { PageThumbnails } from './PageThumbnails.tsx';
import type { CapturedPages } from './useCapturedPages.ts';
import { Viewfinder } from './Viewfinder.tsx';

interface PageCaptureProps {
  pages: CapturedPages;
  maxPageCount: number;
  /** Shown once there is a page. */
  finishButton: ButtonProps;
}

/** Photographs one page after another. It fills a `Screen` below its header, inside `CameraGate`. */
export function PageCapture({ pages, maxPageCount, finishButton }: PageCaptureProps): ReactElement {
  const styles = useStyles();
  const { camera, haptics } = usePlatformServices();
  const showToast = useShowToast();
  const captureHandle = useRef<CaptureHandle>(null);
  const capture = useAsyncAction(
    async () => {
      if (!captureHandle.current) return;
      pages.addPage(await captureHandle.current.capturePhoto());
      haptics.playFeedback('selection');
    },
    () => showToast('error', 'The camera didn’t take that photo. Try again.'),
  );

  const pageCount = pages.paths.length;
  const isAtPageLimit = pageCount >= maxPageCount;
  const isFinishing = finishButton.isBusy ?? false;
  const captureButton = { icon: Camera, onPress: capture.run, isBusy: capture.isPending };
  return (
    <>
      <Viewfinder cameraView={<camera.CaptureView ref={captureHandle} />}>
        <View style={styles.hint}>
          <Text variant="secondaryStrong" color="heroText" align="center" aria-live="polite">
            {isAtPageLimit
              ? `One scan holds up to ${maxPageCount} pages`
              : `Fit page ${pageCount + 1} in the picture`}
          </Text>
        </View>
      </Viewfinder>
      <ScreenFooter isPlain>
        {pageCount === 0 ? (
          <Button {...captureButton} label="Take photo" />
        ) : (
          <>
            <PageThumbnails pages={pages} isDisabled={isFinishing} />
            <ButtonRow>
              <Button
                {...captureButton}
                label="Add page"
                variant="secondary"
                isDisabled={isAtPageLimit || isFinishing}
              />
              <Button {...finishButton} isDisabled={finishButton.isDisabled || capture.isPending} />
            </ButtonRow>
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    marginTop: 'auto',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.hero,
    pointerEvents: 'none',
  },
}));
