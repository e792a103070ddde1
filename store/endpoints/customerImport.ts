import { TRANSFER_TIMEOUT_MS } from '../../services/api/syncApi';
import type { UploadPart } from '../../services/coreServices';
import type { ColumnMapping, CustomerImportReport } from '../../types/api.generated';
import { serverApi } from '../serverApi';

interface ImportRequest {
  orgId: string;
  file: UploadPart;
  /** Replaces the detected mapping as a whole. */
  mapping?: ColumnMapping;
  dryRun: boolean;
}

function buildForm({ file, mapping, dryRun }: ImportRequest): FormData {
  const form = new FormData();
  form.append('dryRun', String(dryRun));
  if (mapping) form.append('mapping', JSON.stringify(mapping));
  form.append('file', file as Blob);
  return form;
}

export const { useImportCustomersMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    importCustomers: build.mutation<CustomerImportReport, ImportRequest>({
      query: (request) => ({
        method: 'POST',
        url: `/orgs/${request.orgId}/customers/import`,
        headers: { 'Content-Type': 'multipart/form-data' },
        data: buildForm(request),
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    }),
  }),
});
