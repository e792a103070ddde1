import { screen } from '@testing-library/react-native';

import { LIMITS } from '../../constants/rules.generated';
import { ORG_ID } from '../../tests/support/builders';
import { pressButton, pressControl } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';
import { ErrorResponse } from '../../tests/support/StubServer';

const IMPORT_ROUTE = `POST /orgs/${ORG_ID}/customers/import`;

const report = {
  dryRun: true,
  columns: ['Client', 'Mobile', 'Lat', 'Lng'].map((header, index) => ({ index, header, sample: 'sample' })),
  mapping: { name: [0], phone: [], email: [], address: [], lat: [2], lng: [3] },
  preview: [{ rowNumber: 2, name: 'Zoë Marchetti', phone: '', email: null, address: '' }],
  encodingSamples: [],
  rowCount: 3,
  newCount: 1,
  duplicateCount: 1,
  problemCount: 1,
  omittedValueCount: 1,
  duplicates: [{ rowNumber: 3, name: 'Dan Rourke' }],
  problems: [{ rowNumber: 4, field: 'email', reason: 'INVALID_EMAIL', value: 'rene@' }],
  omittedValues: [{ rowNumber: 2, field: 'phone', value: '555 0199' }],
};

async function chooseFile({ byteCount = 100, response = report } = {}) {
  const app = await renderSettings([/^Import customers/], { routes: { [IMPORT_ROUTE]: () => response } });
  app.services.documents.pickCsvFile.mockResolvedValue({ name: 'list.csv', byteCount, uploadPart: new Blob(['csv']) });
  await pressButton('Choose a CSV file');
  const listSentValues = (name) => app.server.listRequests(IMPORT_ROUTE).map(({ body }) => body.get(name));
  return { ...app, listSentValues };
}

test('the review lists the preview, duplicates, problem rows and omitted values', async () => {
  await chooseFile();

  for (const text of ['Zoë Marchetti', 'Dan Rourke', 'Email is not valid', '555 0199']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the review shows accented words and explains how to save as UTF-8', async () => {
  await chooseFile({ response: { ...report, encodingSamples: ['£ukasz', 'Wójcik'] } });

  expect(screen.getByText('£ukasz, Wójcik')).toBeOnTheScreen();
  expect(screen.getByText(/CSV UTF-8/)).toBeOnTheScreen();
});

test('the review of an ASCII file has no accent check', async () => {
  await chooseFile();

  expect(screen.queryByText('Check the accents')).not.toBeOnTheScreen();
});

test('only the confirmed request is not a dry run', async () => {
  const { listSentValues } = await chooseFile();

  await pressButton('Import 1 customer');

  expect(await screen.findByText('1 customer added')).toBeOnTheScreen();
  expect(listSentValues('dryRun')).toEqual(['true', 'false']);
});

test('a corrected mapping keeps the lat and lng columns', async () => {
  const { listSentValues } = await chooseFile();
  await pressButton('Phone, No column');
  await pressControl('checkbox', /^Mobile/);

  await pressButton('Done');

  expect(JSON.parse(listSentValues('mapping').at(-1))).toEqual({ ...report.mapping, phone: [1] });
});

test('a file above MAX_IMPORT_BYTES is refused without an upload', async () => {
  const { server } = await chooseFile({ byteCount: LIMITS.MAX_IMPORT_BYTES + 1 });

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(server.listRequests(IMPORT_ROUTE)).toEqual([]);
});

test('an unreadable file gets a message that names the cause', async () => {
  await chooseFile({ response: new ErrorResponse(422, 'IMPORT_FILE_IS_WORKBOOK') });

  expect(screen.getByText(/This is a spreadsheet workbook/)).toBeOnTheScreen();
});

test('a failed import keeps the review for another attempt', async () => {
  const app = await chooseFile();
  await app.setConnected(false);

  await pressButton('Import 1 customer');

  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 1 customer' })).toBeEnabled();
});
