import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { type RequestFailure, toRequestFailure } from '../services/api/requestFailure';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, RequestFailure> = async (request, { extra, signal }) => {
  try {
    const { data } = await (extra as AxiosInstance).request({ ...request, signal });
    return { data };
  } catch (error) {
    return { error: toRequestFailure(error) };
  }
};

/** Calls that need the server's answer, and so bypass the outbox. Each file in `endpoints/` injects one feature's calls. */
export const serverApi = createApi({ baseQuery: sendRequest, refetchOnMountOrArgChange: true, endpoints: () => ({}) });
