import { isAxiosError } from 'axios';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useSessionManager } from '../contexts/SessionContext';
import { getErrorMessage } from '../domain/errorMessages';
import { fetchSessionToken } from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import { toRequestFailure } from '../services/api/requestFailure';
import { useAsyncAction } from './useAsyncAction';

export function useSignIn() {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [signIn, isSigningIn] = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      const grant = await services.signIn.requestAuthorization();
      if (grant) await sessionManager.signIn(await fetchSessionToken(createHttpClient(services), grant));
    } catch (error) {
      setErrorMessage(getErrorMessage(isAxiosError(error) ? toRequestFailure(error).code : null));
    }
  });

  return { signIn, isSigningIn, errorMessage };
}
