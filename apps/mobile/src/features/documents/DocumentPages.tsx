import { range } from 'es-toolkit/math';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, Image, ScrollView, View } from 'react-native';
import type { PdfRenderer } from '../../platform/onDeviceAi.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { FloatingIconButton } from '../../ui/FloatingIconButton.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useBottomInset, useScrollContentStyle } from '../../ui/Screen.tsx';
import { createThemedStyles, spacing, useColors } from '../../ui/theme.ts';
import { useTemporaryFile } from './useTemporaryFile.ts';

const PAGE_WIDTH_PIXELS = 1600;
const A4_ASPECT_RATIO = 210 / 297;
const BUTTON_ZOOM_SCALE = 2;
const MAX_PINCH_ZOOM_SCALE = 4;

const PAGE_ERROR = (
  <Notice
    tone="attention"
    message="This page can’t be shown. Share the document to open it in another app."
  />
);

function PageImage({ path, pageIndex }: { path: string; pageIndex: number }): ReactElement {
  const styles = useStyles();
  const uri = usePlatformServices().fileStore.getFileUri(path);
  const [aspectRatio, setAspectRatio] = useState<number | null>(A4_ASPECT_RATIO);
  useEffect(() => {
    void Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(null),
    );
  }, [uri]);
  if (aspectRatio === null) return PAGE_ERROR;
  return (
    <Image
      source={{ uri }}
      accessible
      aria-label={`Page ${pageIndex + 1}`}
      resizeMode="contain"
      // Android decodes the file once, at the view's first size times `resizeMultiplier`.
      resizeMethod="resize"
      resizeMultiplier={BUTTON_ZOOM_SCALE}
      accessibilityIgnoresInvertColors
      style={[styles.page, { aspectRatio }]}
    />
  );
}

interface PdfPageProps {
  pdfRenderer: PdfRenderer;
  pdfPath: string;
  pageIndex: number;
}

function PdfPage({ pdfRenderer, pdfPath, pageIndex }: PdfPageProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const renderPage = useCallback(
    async () => ({ path: await pdfRenderer.renderPdfPage(pdfPath, pageIndex, PAGE_WIDTH_PIXELS) }),
    [pdfRenderer, pdfPath, pageIndex],
  );
  const { data, error } = useTemporaryFile(renderPage);
  if (data) return <PageImage path={data.path} pageIndex={pageIndex} />;
  if (error) return PAGE_ERROR;
  return (
    <View style={[styles.page, styles.placeholder]}>
      <ActivityIndicator aria-label={`Loading page ${pageIndex + 1}`} color={colors.accent} />
    </View>
  );
}

interface DocumentPagesProps {
  path: string;
  pageCount: number;
  /** Null when the file is an image. */
  pdfRenderer: PdfRenderer | null;
}

/**
 * Renders only the pages near the viewport, because each one is a large bitmap. A button widens
 * them, since `ScrollView` supports pinch zoom only on iOS.
 */
export function DocumentPages({ path, pageCount, pdfRenderer }: DocumentPagesProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const bottomInset = useBottomInset();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <View style={styles.container}>
      <ScrollView
        testID="document-pages"
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={isZoomed ? styles.zoomedWidth : styles.fittedWidth}
      >
        <FlatList
          data={range(pageCount)}
          keyExtractor={String}
          renderItem={({ item: pageIndex }) =>
            pdfRenderer ? (
              <PdfPage pdfRenderer={pdfRenderer} pdfPath={path} pageIndex={pageIndex} />
            ) : (
              <PageImage path={path} pageIndex={pageIndex} />
            )
          }
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          windowSize={3}
          maximumZoomScale={MAX_PINCH_ZOOM_SCALE}
          // Keeps the current page in view when the zoom changes the heights of those above it.
          maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
          contentContainerStyle={[contentStyle, styles.pages, isZoomed && styles.zoomedPages]}
        />
      </ScrollView>
      <FloatingIconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        bottomInset={bottomInset}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  fittedWidth: { width: '100%' },
  zoomedWidth: { width: `${BUTTON_ZOOM_SCALE * 100}%` },
  pages: { gap: spacing.md },
  zoomedPages: { maxWidth: '100%' },
  page: { width: '100%', borderRadius: spacing.sm, backgroundColor: colors.surface },
  placeholder: { aspectRatio: A4_ASPECT_RATIO, justifyContent: 'center' },
}));
