import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesProvider } from '../contexts/ServicesContext';
import { SessionManagerProvider } from '../contexts/SessionContext';
import type { Services } from '../services/types';
import { SessionManager } from '../store/session/SessionManager';
import { SessionRouter } from './SessionRouter';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [sessionManager] = useState(() => new SessionManager(services));

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <SessionManagerProvider value={sessionManager}>
              <SessionRouter />
            </SessionManagerProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
