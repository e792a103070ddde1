import { isAxiosError } from 'axios';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useSessionManager } from '../contexts/SessionContext';
import { getErrorMessage } from '../domain/errorMessages';
import { fetchSessionToken } from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import { toRequestFailure } from '../services/api/requestFailure';

export function useSignIn() {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      const grant = await services.signIn.requestAuthorization();
      if (grant) await sessionManager.signIn(await fetchSessionToken(createHttpClient(services), grant));
    } catch (error) {
      setErrorMessage(getErrorMessage(isAxiosError(error) ? toRequestFailure(error).code : null));
    }
    setIsSigningIn(false);
  }

  return { signIn, isSigningIn, errorMessage };
}
