import zlib from 'node:zlib';
import { createServer, loadSectionsPayload } from '../src';
import { createDataDirectory, createRow } from './support/dataset';
import { sendRequest } from './support/loopback-server';

const payload = loadSectionsPayload(createDataDirectory([createRow()]));
const defaultServer = createServer(payload);

function requestSections(headers = {}, server = defaultServer) {
  return sendRequest(server, { headers });
}

async function requestEtag(server = defaultServer) {
  return (await requestSections({}, server)).headers.etag;
}

test('responds 200 with the payload', async () => {
  const response = await requestSections();

  expect(response.statusCode).toBe(200);
  expect(JSON.parse(response.body)).toEqual(payload);
});

test.each([
  ['etag', expect.stringMatching(/^"[0-9a-f]+"$/)],
  ['cache-control', 'no-store'],
  ['content-type', 'application/json; charset=utf-8'],
  ['vary', 'Accept-Encoding'],
])('sends the %s header', async (headerName, expectedValue) => {
  expect((await requestSections()).headers[headerName]).toEqual(expectedValue);
});

test.each([
  ['GET', '/'],
  ['POST', '/sections'],
])('responds 404 to %s %s', async (method, path) => {
  expect((await sendRequest(defaultServer, { method, path })).statusCode).toBe(404);
});

describe('conditional requests', () => {
  test.each([
    ['ETAG', 304],
    ['W/ETAG', 304],
    ['"old", ETAG', 304],
    ['W/"old",W/ETAG', 304],
    ['*', 304],
    ['"old"', 200],
    ['', 200],
  ])('If-None-Match: %s gives %d', async (template, expectedStatusCode) => {
    const headers = { 'if-none-match': template.replace('ETAG', await requestEtag()) };

    expect((await requestSections(headers)).statusCode).toBe(expectedStatusCode);
  });

  test('Cache-Control: no-cache in the request does not prevent a 304', async () => {
    const headers = { 'if-none-match': await requestEtag(), 'cache-control': 'no-cache' };

    expect((await requestSections(headers)).statusCode).toBe(304);
  });

  test('a 304 has the etag, but no body and no Content-Encoding', async () => {
    const etag = await requestEtag();

    const response = await requestSections({ 'if-none-match': etag, 'accept-encoding': 'gzip' });

    expect(response).toMatchObject({ body: Buffer.alloc(0), headers: { etag } });
    expect(response.headers).not.toHaveProperty('content-encoding');
  });

  test('replicas with the same payload have the same etag', async () => {
    expect(await requestEtag(createServer(payload))).toBe(await requestEtag());
  });

  test.each([
    ['the version', { version: 7 }],
    ['a section', { sections: [{ ...payload.sections[0], limitKmh: 110 }] }],
  ])('the etag changes with %s', async (_description, overrides) => {
    const changedServer = createServer({ ...payload, ...overrides });

    expect(await requestEtag(changedServer)).not.toBe(await requestEtag());
  });
});

describe('compression', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['gzip', 'gzip'],
    ['br, GZIP;q=0.5', 'gzip'],
    ['*', 'gzip'],
    ['gzip;q=0', undefined],
    ['br', undefined],
  ])('Accept-Encoding: %s gives Content-Encoding: %s', async (header, expectedEncoding) => {
    const response = await requestSections({ 'accept-encoding': header });

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
  });

  test('the gzip body decompresses to the payload', async () => {
    const response = await requestSections({ 'accept-encoding': 'gzip' });

    expect(JSON.parse(zlib.gunzipSync(response.body).toString())).toEqual(payload);
  });

  test('runs once, whatever the number of requests', async () => {
    const gzipSpy = jest.spyOn(zlib, 'gzipSync');
    const server = createServer(payload);

    await requestSections({ 'accept-encoding': 'gzip' }, server);
    await requestSections({ 'accept-encoding': 'gzip' }, server);

    expect(gzipSpy).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['/sections?lat=44.123', 200],
  ['/unknown?lat=44.123', 404],
])('the log of %s has no client address, header or query', async (path, expectedStatusCode) => {
  let log = '';
  const server = createServer(payload, { logStream: { write: (line) => (log += line) } });

  await sendRequest(server, {
    path,
    headers: { 'x-forwarded-for': '192.0.2.2', 'user-agent': 'PhoneModel' },
  });

  expect(log).toContain(`"statusCode":${expectedStatusCode}`);
  expect(log).not.toMatch(/127\.0\.0\.1|192\.0\.2|PhoneModel|lat=/);
});
