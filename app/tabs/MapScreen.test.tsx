import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { buildCustomer, buildJob } from '../../tests/support/builders';
import { layOutMap } from '../../tests/support/fakeMap';
import { pressButton, pressControl, renderApp } from '../../tests/support/renderApp';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), useLocales: jest.fn() }));

const NOW = new Date(2027, 0, 12, 8);
const getIsoTime = (hour: number, dayOffset = 0) => new Date(2027, 0, 12 + dayOffset, hour).toISOString();

const nora = buildCustomer({ name: 'Nora' });
const mateo = buildCustomer({ name: 'Mateo' });
const FAR_LOCATION = { address: '12 Quarry Lane', lat: 44.52, lng: -73.2 };
const NEAR_LOCATION = { address: '48 Ferry Road', lat: 44.48, lng: -73.2 };
const farJob = buildJob({ number: 1, customerId: nora.id, collectionAt: getIsoTime(9), ...FAR_LOCATION });
const nearJob = buildJob({ number: 2, customerId: mateo.id, collectionAt: getIsoTime(9), ...NEAR_LOCATION });

const renderWithJobs = (jobs, prepareServices?) =>
  renderApp({ now: NOW, snapshot: { jobs, customers: [nora, mateo] }, prepareServices });

async function openMapTab(jobs = [farJob, nearJob], prepareServices?) {
  const app = await renderWithJobs(jobs, prepareServices);
  await pressControl('tab', 'Map');
  if (app.services.map.MapView) await layOutMap();
  return app;
}

const getCallout = () => within(screen.getByLabelText('Selected job'));
const getCamera = () => screen.getByTestId('map').props.camera;
const listLabels = (name: RegExp) => screen.getAllByLabelText(name).map(({ props }) => props.accessibilityLabel);

beforeEach(() => jest.mocked(useLocales).mockReturnValue([{ regionCode: 'US' }]));

describe('markers', () => {
  test('only jobs that pass the filters have a marker', async () => {
    await openMapTab([farJob, { ...nearJob, collectionAt: getIsoTime(9, 1) }]);

    expect(listLabels(/^Marker/)).toEqual(['Marker: Nora, #1, Booked']);
  });

  test('the map opens centred between its markers', async () => {
    await openMapTab();

    expect(getCamera().center.lat).toBeCloseTo(44.5, 3);
  });

  test('a new user position does not move the map', async () => {
    const { services } = await openMapTab();
    const camera = getCamera();
    const [reportPosition] = services.location.watchPosition.mock.lastCall;

    act(() => reportPosition({ coordinates: { lat: 45, lng: -73 } }));

    expect(getCamera()).toBe(camera);
  });

  test('the map is unmounted while another tab is open', async () => {
    await openMapTab();

    await pressControl('tab', 'Jobs');

    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });

  test('an empty range says so', async () => {
    await openMapTab([]);

    expect(screen.getByText(/No jobs in this range/)).toBeOnTheScreen();
  });

  test('the count of jobs without a pin opens their list', async () => {
    await openMapTab([farJob, { ...nearJob, lat: null, lng: null }]);

    await pressButton('1 not on map');

    expect(within(screen.getByLabelText('Not on the map')).getByText('Mateo')).toBeOnTheScreen();
  });
});

describe('callout', () => {
  test('Navigate opens directions to the selected job', async () => {
    const { services } = await openMapTab();

    await pressButton(/^Marker: Mateo/);
    await pressButton('Navigate');

    expect(services.links.openDirections).toHaveBeenCalledWith(NEAR_LOCATION);
  });

  test.each([
    ['US', '0.7 mi'],
    ['GB', '0.7 mi'],
    ['DE', '1.1 km'],
  ])('the distance in region %s reads %s', async (regionCode, expectedDistance) => {
    jest.mocked(useLocales).mockReturnValue([{ regionCode }]);
    await openMapTab();

    await pressButton(/^Marker: Mateo/);

    expect(getCallout().getByText(`48 Ferry Road · ${expectedDistance} away`)).toBeOnTheScreen();
  });

  test('each job at a shared address can be reached', async () => {
    await openMapTab([farJob, { ...nearJob, ...FAR_LOCATION }]);

    await pressButton('Marker: 2 jobs at 12 Quarry Lane');
    await pressButton('Next job');

    expect(getCallout().getByText('Mateo')).toBeOnTheScreen();
  });

  test('a press on the map closes it', async () => {
    await openMapTab();
    await pressButton(/^Marker: Nora/);

    fireEvent.press(screen.getByTestId('map'));

    expect(screen.queryByLabelText('Selected job')).toBeNull();
  });

  test('it closes when its job is deleted on another device', async () => {
    const { receiveChanges } = await openMapTab();
    await pressButton(/^Marker: Nora/);

    await receiveChanges({ deletedIds: [farJob.id] });

    expect(screen.queryByLabelText('Selected job')).toBeNull();
  });

  test("a card's Map action shows a job that the filters exclude", async () => {
    await renderWithJobs([{ ...farJob, collectionAt: getIsoTime(9, -1) }]);
    await pressButton(/Earlier, still open/);

    await pressButton(/^Map/);
    await layOutMap();

    expect(getCallout().getByText('Nora')).toBeOnTheScreen();
    expect(listLabels(/^Marker/)).toEqual(['Marker: Nora, #1, Booked']);
    expect(getCamera().center.lat).toBeCloseTo(FAR_LOCATION.lat, 5);
  });
});

describe('lists', () => {
  test('Nearby lists the nearest job first', async () => {
    await openMapTab();

    await pressControl('checkbox', 'Nearby');

    expect(listLabels(/ mi$/)).toEqual([
      expect.stringMatching(/^Mateo.*0\.7 mi/),
      expect.stringMatching(/^Nora.*3\.5 mi/),
    ]);
  });

  test('Plan route numbers the markers', async () => {
    await openMapTab();

    await pressButton('Plan route');

    expect(listLabels(/^Marker/)).toEqual(['Marker 1: Mateo, #2, Booked', 'Marker 2: Nora, #1, Booked']);
  });

  test('the route moves on to the next stop after a collection', async () => {
    const { services, receiveChanges } = await openMapTab();
    await pressButton('Plan route');

    await receiveChanges({ jobs: [{ ...nearJob, status: 'collected', version: 2 }] });
    await pressButton('Navigate to stop 1');

    expect(services.links.openDirections).toHaveBeenCalledWith(FAR_LOCATION);
  });

  test('the route names each job that it excludes, with the reason', async () => {
    await openMapTab([farJob, { ...nearJob, lat: null, lng: null }]);

    await pressButton('Plan route');

    expect(screen.getByLabelText(/^Left out: no pin, Mateo/)).toBeOnTheScreen();
  });
});

describe('without a map key', () => {
  const removeMap = ({ map }) => (map.MapView = null);

  test('the jobs are listed with an explanation', async () => {
    await openMapTab([farJob], removeMap);

    expect(within(screen.getByLabelText('The map is not available')).getByText('Nora')).toBeOnTheScreen();
  });

  test("a card's Map action shows its job", async () => {
    await renderWithJobs([farJob], removeMap);

    await pressButton(/^Map/);

    expect(getCallout().getByText('Nora')).toBeOnTheScreen();
  });

  test("Show all jobs replaces a card's job with the list", async () => {
    await renderWithJobs([farJob], removeMap);
    await pressButton(/^Map/);

    await pressButton('Show all jobs');

    expect(screen.getByLabelText('The map is not available')).toBeOnTheScreen();
  });
});

describe('location', () => {
  const denyLocation = ({ location }) => location.hasPermission.mockResolvedValue(false);

  test('it is not requested before the Map tab opens', async () => {
    const { services } = await renderWithJobs([farJob]);

    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('the watch stops when another tab opens', async () => {
    const stopWatching = jest.fn();
    await openMapTab([farJob], ({ location }) => location.watchPosition.mockReturnValue(stopWatching));

    await pressControl('tab', 'Jobs');

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  test('a denial hides the dot and disables Nearby, with an explanation', async () => {
    await openMapTab([farJob], denyLocation);

    expect(screen.queryByLabelText('Your location')).toBeNull();
    expect(screen.getByRole('checkbox', { name: 'Nearby' })).toBeDisabled();
    expect(screen.getByText(/Allow location/)).toBeOnTheScreen();
  });

  test('a permission granted in the system settings applies on return, without another prompt', async () => {
    const { services } = await openMapTab([farJob], denyLocation);

    await act(async () => services.appState.setForeground(false));
    services.location.hasPermission.mockResolvedValue(true);
    await act(async () => services.appState.setForeground(true));

    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
    expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a position that cannot be found is explained', async () => {
    await openMapTab([farJob], ({ location }) => location.getPosition.mockResolvedValue(null));

    expect(screen.getByText(/Your location was not found/)).toBeOnTheScreen();
  });
});
