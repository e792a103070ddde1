import type { GeocodeResult } from '../../types/api.generated';
import { serverApi } from '../serverApi';

/** Save waits for this request, so it times out much sooner than others. */
const GEOCODE_TIMEOUT_MS = 3000;

export const { useGeocodeAddressMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    geocodeAddress: build.mutation<GeocodeResult, { orgId: string; address: string }>({
      query: (data) => ({ method: 'POST', url: '/geocode', data, timeout: GEOCODE_TIMEOUT_MS }),
    }),
  }),
});
