import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { TapShieldHost } from '@/components/sheet/TapShield';
import { ToastProvider } from '@/components/ui/Toast';
import type { App } from './createApp';
import { RunsContext } from '@/features/keywords/run/useRuns';
import { ServicesContext } from '@/store/hooks';

import { NavigationRoot } from './NavigationRoot';
import { ThemedFrame } from './ThemedFrame';
import { useUpkeep } from './useUpkeep';

function Screens({ app }: { app: App }): ReactElement {
  const { Overlay } = app.services.ads;
  const [hasCrashed, setCrashed] = useState(false);
  useUpkeep(app);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setCrashed(true)}>
      <RunsContext value={app.runs}>
        <NavigationRoot startAtHome={hasCrashed} />
      </RunsContext>
      <Overlay />
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SafeAreaView>
      <StateMessage
        problem
        icon="alert-circle-outline"
        title="Something went wrong"
        body="Your History, shortlist and Tracker are safe."
      >
        <Button label="Back to Tools" onPress={resetErrorBoundary} />
      </StateMessage>
    </SafeAreaView>
  );
}

export function AppRoot({ app }: { app: App }): ReactElement {
  return (
    <Provider store={app.store}>
      <ServicesContext value={app.services}>
        <QueryClientProvider client={app.services.queries}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <TapShieldHost>
              <ThemedFrame>
                <ToastProvider>
                  <Screens app={app} />
                </ToastProvider>
              </ThemedFrame>
            </TapShieldHost>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </Provider>
  );
}
