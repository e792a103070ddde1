import { AuthRequest, type AuthRequestPromptOptions, type AuthSessionResult } from 'expo-auth-session';
import * as Linking from 'expo-linking';

import type { SignInService } from '../types';

const LINK_EVENT_TIMEOUT_MS = 1000;

const BROWSER_OPTIONS: AuthRequestPromptOptions = {
  // iOS: shares no cookie with Safari, and so shows no consent prompt.
  preferEphemeralSession: true,
  // Android: keeps the page open while the user saves the recovery code in another app.
  showInRecents: true,
};

const getCode = (result: AuthSessionResult) => (result.type === 'success' ? result.params.code : undefined);

/** Android can report `dismiss` for a successful sign-in, when the app resumes before the link event arrives. */
async function promptForCode(request: AuthRequest, authorizationEndpoint: string): Promise<string | undefined> {
  let linkEventCode: string | undefined;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    linkEventCode ??= getCode(request.parseReturnUrl(url));
  });
  try {
    const result = await request.promptAsync({ authorizationEndpoint }, BROWSER_OPTIONS);
    if (result.type === 'dismiss') await new Promise((resolve) => setTimeout(resolve, LINK_EVENT_TIMEOUT_MS));
    return getCode(result) ?? linkEventCode;
  } finally {
    subscription.remove();
  }
}

export function createSignInService(apiUrl: string, redirectUri: string): SignInService {
  return {
    async requestAuthorization() {
      // AuthRequest generates the PKCE verifier and the state, and checks the state of the redirect.
      const request = new AuthRequest({ clientId: 'spokeday', redirectUri });
      const code = await promptForCode(request, `${apiUrl}/auth/authorize`);
      const { codeVerifier } = request;
      return code && codeVerifier ? { code, codeVerifier } : null;
    },
  };
}
