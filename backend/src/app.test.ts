import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../tests/support/testServer.js';

const server = await startTestServer();
const api = supertest(server.url);
afterAll(server.stop);

test.each(['/docs/', '/docs/index.html'])('%s is the Swagger UI page of this API', async (path) => {
  const { text } = await api.get(path).expect(200);

  expect(text).toContain('<title>Spokeday API</title>');
});

test("Swagger UI's hosted validator is disabled", async () => {
  const { text } = await api.get('/docs/swagger-ui-init.js').buffer();

  expect(text).toContain('"validatorUrl": null');
});
