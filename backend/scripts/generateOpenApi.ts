import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { allRoutes } from '../src/routes.js';

const document = createOpenApiDocument(allRoutes);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
