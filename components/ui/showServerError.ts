import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '../../domain/errorMessages';
import { showToast } from './Toast';

/** Shows a failed request beside the form field that it names, and otherwise in a toast. */
export function showServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  { code, field }: { code?: string; field?: string },
): void {
  const message = getErrorMessage(code);
  if (field && field in form.getValues()) form.setError(field as Path<Values>, { message }, { shouldFocus: true });
  else showToast({ variant: 'error', message });
}
