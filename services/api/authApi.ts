import type { AxiosInstance } from 'axios';

import type { Session } from '../../types/api.generated';
import type { AuthorizationGrant } from '../types';

export async function fetchSessionToken(http: AxiosInstance, grant: AuthorizationGrant): Promise<string> {
  return (await http.post<Session>('/auth/session', grant)).data.token;
}
