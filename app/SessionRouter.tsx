import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ICON_FONT_SOURCES } from '../components/ui/Icon';
import { TEXT_FONT_SOURCES } from '../components/ui/theme';
import { SessionProvider, useSessionManager } from '../contexts/SessionContext';
import { SignInScreen } from './auth/SignInScreen';
import { UnreadableSessionScreen } from './auth/UnreadableSessionScreen';
import { RootLayout } from './RootLayout';
import { SignedInApp } from './SignedInApp';

/** Shows the screens for the session's state. The splash screen stays until that state and the fonts are loaded. */
export function SessionRouter() {
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const [areFontsLoaded, fontError] = useFonts({ ...TEXT_FONT_SOURCES, ...ICON_FONT_SOURCES });
  const isReady = (areFontsLoaded || fontError !== null) && state.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  if (state.status === 'signedIn') {
    const { session } = state;
    return (
      <SessionProvider key={session.credentials.userId} value={session}>
        <StoreProvider store={session.store}>
          <SignedInApp />
        </StoreProvider>
      </SessionProvider>
    );
  }

  return (
    <RootLayout themePreference="system">
      {state.status === 'signedOut' ? <SignInScreen hasExpired={state.hasExpired} /> : <UnreadableSessionScreen />}
    </RootLayout>
  );
}
