import type { GeocodeCandidate } from '../../types/api.generated';

const PRECISION_LABELS: Record<GeocodeCandidate['precision'], string> = {
  address: 'House number found',
  street: 'Street only',
  postcode: 'Postcode area only',
};

/** Tells the user in what way `candidate` may differ from the address that they typed. */
export function describeCandidate({ precision, corrected }: GeocodeCandidate): string {
  if (!corrected) return PRECISION_LABELS[precision];
  return precision === 'address' ? 'Different spelling' : `Different spelling · ${PRECISION_LABELS[precision]}`;
}
