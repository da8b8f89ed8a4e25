import { writeFile } from 'node:fs/promises';
import { routes } from '../routes';
import { buildOpenApiDocument } from './openApiDocument';

const OUTPUT_FILE = new URL('../../../docs/openapi.json', import.meta.url);

await writeFile(OUTPUT_FILE, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
