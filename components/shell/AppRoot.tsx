import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorScreen } from '@/components/data/ErrorScreen';
import { QuestionHost } from '@/components/forms/QuestionHost';
import { ApprovalHost } from '@/components/staff/ApprovalHost';
import { PinGate } from '@/components/staff/PinGate';
import { Appearance } from '@/components/ui/Appearance';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { prepareAnimations } from '@/lib/device/animations';
import { StoreContext, queryClient, useOpenedStore } from '@/lib/hooks/use-store';
import { FONT_FILES } from '@/lib/theme/fonts';
import { AppStack } from './AppStack';
import { SheetRehearsal } from './SheetRehearsal';

void preventAutoHideAsync();
prepareAnimations();

const styles = StyleSheet.create({ fill: { flex: 1 } });

function OpenedApp(): ReactElement | null {
  const { data: store, error, refetch } = useOpenedStore();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = Boolean(store ?? error) && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (!store) return error && <ErrorScreen error={error} retry={async () => void (await refetch())} />;
  return (
    <StoreContext value={store}>
      <PinGate>
        <ApprovalHost>
          <QuestionHost>
            <OverlayHost>
              <AppStack />
            </OverlayHost>
          </QuestionHost>
        </ApprovalHost>
      </PinGate>
      <SheetRehearsal />
    </StoreContext>
  );
}

export function AppRoot(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <QueryClientProvider client={queryClient}>
        <Appearance>
          <OpenedApp />
        </Appearance>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
