import { exportPreview, startPreviewServers } from './previewServers';
import { setMiddayTimeZone } from './timeZone';

/** Workers inherit the environment variables set here. Playwright runs the returned function as the teardown. */
export default async function setUpRun() {
  setMiddayTimeZone();
  if (!process.env.SKIP_PREVIEW_EXPORT) await exportPreview();
  const servers = await startPreviewServers();
  process.env.TEST_API_URL = servers.apiUrl;
  process.env.TEST_PREVIEW_URL = servers.previewUrl;
  return servers.stop;
}
