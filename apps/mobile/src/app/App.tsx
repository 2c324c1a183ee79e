import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppConfig } from '../connection/AppConfig.ts';
import { SessionManagerContext } from '../connection/sessionContext.ts';
import { SessionManager } from '../connection/SessionManager.ts';
import type { PlatformServices } from '../platform/PlatformServices.ts';
import { PlatformServicesContext } from '../platform/usePlatformServices.ts';
import { createThemedStyles } from '../ui/theme.ts';
import { ToastProvider } from '../ui/toast/ToastProvider.tsx';
import { RenderErrorState } from './RenderErrorState.tsx';
import { RootNavigator } from './RootNavigator.tsx';

interface AppProps {
  platformServices: PlatformServices;
  config: AppConfig;
}

export function App({ platformServices, config }: AppProps): ReactElement {
  const styles = useStyles();
  const [sessionManager] = useState(() => new SessionManager(platformServices, config));
  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <PlatformServicesContext value={platformServices}>
        <SessionManagerContext value={sessionManager}>
          <ToastProvider>
            <View testID="app" style={styles.root}>
              <ErrorBoundary FallbackComponent={RenderErrorState}>
                <RootNavigator />
              </ErrorBoundary>
            </View>
          </ToastProvider>
        </SessionManagerContext>
      </PlatformServicesContext>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
