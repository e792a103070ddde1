/** Writes openapi.json. With a client directory as argument, also writes that client's types and constants from it. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';

import { buildOpenApiDocument } from '../src/core/openapi.js';
import { routes } from '../src/routes.js';

const HEADER = '// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function renderTypes(documentJson: string): Promise<string> {
  const options = { rootTypes: true, rootTypesNoSchemaPrefix: true, defaultNonNullable: false };
  return astToString(await openapiTS(documentJson, options));
}

function renderConstants(documentJson: string): string {
  const rules: object = JSON.parse(documentJson).components.schemas.SharedRules.const;
  return Object.entries(rules)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`)
    .join('\n');
}

const documentJson = `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`;
await writeFile('openapi.json', documentJson);

const clientDirectory = process.argv[2];
if (clientDirectory) {
  await writeFile(path.join(clientDirectory, 'types/api.generated.ts'), HEADER + (await renderTypes(documentJson)));
  await writeFile(path.join(clientDirectory, 'constants/rules.generated.ts'), HEADER + renderConstants(documentJson));
}
