import { buildCustomer, buildJob } from '../../tests/support/builders';
import { EMPTY_JOB_FORM, getCustomerPrefill, jobFormSchema } from './jobForm';

const parseForm = (fields) =>
  jobFormSchema.safeParse({ ...EMPTY_JOB_FORM, contact: { name: 'Nora', phone: '', email: '' }, ...fields });

test('a drop-off may precede the collection', () => {
  const result = parseForm({ collectionAt: '2027-01-12T09:00:00.000Z', dropoffAt: '2027-01-10T09:00:00.000Z' });

  expect(result.success).toBe(true);
});

test('a blank added item is dropped', () => {
  const result = parseForm({ serviceItems: [{ savedId: null, title: '  ' }] });

  expect(result.data.serviceItems).toEqual([]);
});

test('a saved item with a blank title is an error', () => {
  const result = parseForm({ serviceItems: [{ savedId: 'saved', title: '  ' }] });

  expect(result.error.issues).toMatchObject([{ path: ['serviceItems', 0, 'title'] }]);
});

test('the prefilled bike comes from the latest job of that customer that names one', () => {
  const customer = buildCustomer();
  const jobs = [
    buildJob({ customerId: customer.id, bike: 'Raleigh', createdAt: '2026-01-01T09:00:00.000Z' }),
    buildJob({ customerId: customer.id, bike: 'Trek', createdAt: '2026-02-01T09:00:00.000Z' }),
    buildJob({ customerId: customer.id, bike: '', createdAt: '2026-03-01T09:00:00.000Z' }),
    buildJob({ bike: 'Tern', createdAt: '2026-04-01T09:00:00.000Z' }),
  ];

  expect(getCustomerPrefill(customer, jobs).bike).toBe('Trek');
});

test('the address of a customer without a pin is left to be geocoded', () => {
  const customer = buildCustomer({ address: '12 Quarry Lane' });

  expect(getCustomerPrefill(customer, [])).toMatchObject({ address: '12 Quarry Lane', pinnedAddress: null });
});
