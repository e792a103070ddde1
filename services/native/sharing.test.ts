import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const download = {
  url: 'https://api.invalid/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'jobs.csv',
};

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

test('text is shared as a message, the only content that Android accepts', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Join us');

  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

test('the downloaded file is shared as CSV', async () => {
  await sharing.shareCsvDownload(download);

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'exports', 'jobs.csv').uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('the download carries the headers and may replace an earlier export', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  await sharing.shareCsvDownload(download);

  expect(downloadFile).toHaveBeenCalledWith(download.url, expect.any(File), {
    headers: download.headers,
    idempotent: true,
  });
});

test('a failed download shares nothing', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 403'));

  await expect(sharing.shareCsvDownload(download)).rejects.toThrow('403');

  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['Unable to download a file: response has status 403', 403],
  ['Unable to download a file: response has status: 503', 503],
  ['The network connection was lost.', null],
])('the native error "%s" has status %s', async (message, status) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  await expect(sharing.shareCsvDownload(download)).rejects.toMatchObject({ status });
});
