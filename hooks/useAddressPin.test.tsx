import { fireEvent, screen } from '@testing-library/react-native';

import { layOutMap, USER_COORDINATES } from '../tests/support/fakeMap';
import { pressButton, pressControl, renderApp } from '../tests/support/renderApp';
import { ErrorResponse } from '../tests/support/StubServer';

const LAKESIDE = { label: '19 Station Road, Lakeside', lat: 44.4, lng: -73.2, precision: 'address', corrected: false };
const MILLBROOK = { ...LAKESIDE, label: '19 Station Road, Millbrook', lat: 44.5, lng: -73.1 };
const NOT_FOUND = { status: 'notFound', candidates: [] };
const AMBIGUOUS = { status: 'needsConfirmation', candidates: [LAKESIDE, MILLBROOK] };

/** Saves a new job in the editor. Without `geocodeResponse`, the geocoder is unreachable. */
async function submitAddress(geocodeResponse?, prepareServices?) {
  const routes = { 'POST /geocode': geocodeResponse && (() => geocodeResponse) };
  const app = await renderApp({ routes, prepareServices });
  await pressButton('New job');
  fireEvent.changeText(screen.getByLabelText('Customer'), 'Nora');
  fireEvent.changeText(await screen.findByLabelText('Address'), '19 Station Road');
  await pressButton('Save job');
  return { getSavedJob: () => app.listOutboxEntries().find(({ op }) => op === 'job.create')?.payload };
}

test('a matched address is pinned without a question', async () => {
  const { getSavedJob } = await submitAddress({ status: 'matched', lat: 44.4, lng: -73.2, candidates: [LAKESIDE] });

  expect(getSavedJob()).toMatchObject({ lat: 44.4, lng: -73.2 });
});

test('an unreachable geocoder saves without a pin', async () => {
  const { getSavedJob } = await submitAddress();

  expect(getSavedJob()).toMatchObject({ lat: null, lng: null });
});

test('a server error offers a manual pin', async () => {
  await submitAddress(new ErrorResponse(500, 'INTERNAL_ERROR'));

  expect(screen.getByRole('heading', { name: 'Place a pin' })).toBeOnTheScreen();
});

test.each([
  ['Different spelling', { corrected: true }],
  ['Street only', { precision: 'street' }],
  ['Postcode area only', { precision: 'postcode' }],
])('a single candidate marked "%s" waits for confirmation', async (description, fields) => {
  const { getSavedJob } = await submitAddress({
    status: 'needsConfirmation',
    candidates: [{ ...LAKESIDE, ...fields }],
  });

  expect(screen.getByRole('radio', { name: `${LAKESIDE.label}, ${description}` })).toBeChecked();
  expect(getSavedJob()).toBeUndefined();
});

test('an ambiguous address has no preselected candidate', async () => {
  await submitAddress(AMBIGUOUS);

  expect(screen.getByRole('button', { name: 'Use this pin' })).toBeDisabled();
});

test('the chosen candidate becomes the pin', async () => {
  const { getSavedJob } = await submitAddress(AMBIGUOUS);

  await pressControl('radio', /Millbrook/);
  await pressButton('Use this pin');

  expect(getSavedJob()).toMatchObject({ lat: 44.5, lng: -73.1 });
});

test('a press on the map places the pin', async () => {
  const { getSavedJob } = await submitAddress(NOT_FOUND);
  await layOutMap();

  fireEvent.press(screen.getByTestId('map'), { lat: 1, lng: 2 });
  await pressButton('Use this pin');

  expect(getSavedJob()).toMatchObject({ lat: 1, lng: 2 });
});

test('Use my location places the pin without a map key', async () => {
  const { getSavedJob } = await submitAddress(NOT_FOUND, (services) => (services.map.MapView = null));

  await pressButton('Use my location');
  await pressButton('Use this pin');

  expect(getSavedJob()).toMatchObject(USER_COORDINATES);
});

test('Use my location explains a denied permission', async () => {
  await submitAddress(NOT_FOUND, ({ location }) => location.requestPermission.mockResolvedValue(false));

  await pressButton('Use my location');

  expect(screen.getByText('Spokeday is not allowed to use your location.')).toBeOnTheScreen();
});

test('Use my location warns about an approximate position', async () => {
  const position = { coordinates: USER_COORDINATES, isApproximate: true };
  await submitAddress(NOT_FOUND, ({ location }) => location.getPosition.mockResolvedValue(position));

  await pressButton('Use my location');

  expect(screen.getByText(/only gave a rough location/)).toBeOnTheScreen();
});

test('a job can be saved without a pin', async () => {
  const { getSavedJob } = await submitAddress(AMBIGUOUS);

  await pressButton('Save without a pin');

  expect(getSavedJob()).toMatchObject({ address: '19 Station Road', lat: null, lng: null });
});

test('closing the picker returns to the unsaved form', async () => {
  const { getSavedJob } = await submitAddress(NOT_FOUND);

  await pressButton('Close');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('19 Station Road');
  expect(getSavedJob()).toBeUndefined();
});
