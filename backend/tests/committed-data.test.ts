import { cpSync } from 'node:fs';
import { createServer, loadSectionsPayload } from '../src';
import { DEFAULT_DATA_DIRECTORY } from '../src/dataset/data-files';
import { publishDataset } from '../src/dataset/publish-dataset';
import { createDataDirectory } from './support/dataset';
import { sendRequest } from './support/loopback-server';

const MAX_GZIP_SIZE_BYTES = 60_000;

test('the data has not changed since `npm run sections:publish` set its version', () => {
  const directory = createDataDirectory([]);
  cpSync(DEFAULT_DATA_DIRECTORY, directory, { recursive: true });

  expect(publishDataset(directory)).toEqual([expect.stringMatching(/^No change/)]);
});

test('the gzipped response is at most 60 kB', async () => {
  const response = await sendRequest(createServer(loadSectionsPayload()), {
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(response.statusCode).toBe(200);
  expect(response.body.length).toBeLessThanOrEqual(MAX_GZIP_SIZE_BYTES);
});
