import { downloadRegister } from '../src/register/download-register';
import { startLoopbackServer } from './support/loopback-server';
import { createDevices } from './support/register';

const devices = createDevices(['a', 'b', 'c', 'd', 'e']);

/** `createPage(start, length)` returns the fields of the response to one request. */
function startRegisterServer(createPage) {
  return startLoopbackServer((request, response) => {
    const query = new URLSearchParams(request.url.split('?')[1]);
    const page = createPage(Number(query.get('start')), Number(query.get('length')));
    response.end(JSON.stringify({ recordsTotal: devices.length, ...page }));
  });
}

test('downloads a register that fits in one page', async () => {
  const url = await startRegisterServer((start, length) => ({
    data: devices.slice(start, start + length),
  }));

  expect(await downloadRegister(url)).toEqual(devices);
});

test('downloads every page when the server limits the page size', async () => {
  const url = await startRegisterServer((start) => ({ data: devices.slice(start, start + 2) }));

  expect(await downloadRegister(url)).toEqual(devices);
});

test.each([
  ['end early', (start) => ({ data: devices.slice(start, 3) })],
  ['repeat the same devices', () => ({ data: devices.slice(0, 3) })],
])('rejects pages that %s', async (_description, createPage) => {
  const url = await startRegisterServer(createPage);

  await expect(downloadRegister(url)).rejects.toThrow(
    `${url} is truncated: recordsTotal is 5, received 3 devices`,
  );
});

test('rejects a register that changes between pages', async () => {
  const url = await startRegisterServer((start) => ({
    recordsTotal: start === 0 ? 5 : 4,
    data: devices.slice(start, start + 2),
  }));

  await expect(downloadRegister(url)).rejects.toThrow('recordsTotal changed from 5 to 4');
});

test.each([
  ['an HTTP error', (response) => response.writeHead(503).end(), 'status code 503'],
  ['an HTML page', (response) => response.end('<html>'), 'is not valid UTF-8 JSON'],
  ['truncated JSON', (response) => response.end('{"data":[{'), 'is not valid UTF-8 JSON'],
  ['JSON of another shape', (response) => response.end('{"data":[]}'), 'recordsTotal is missing'],
  ['a closed connection', (response) => response.destroy(), 'Cannot download'],
])('rejects %s', async (_description, sendResponse, expectedMessage) => {
  const url = await startLoopbackServer((_request, response) => sendResponse(response));

  await expect(downloadRegister(url)).rejects.toThrow(expectedMessage);
});

test('times out on a body that never ends', async () => {
  const url = await startLoopbackServer((_request, response) => response.write('{'));

  await expect(downloadRegister(url, 20)).rejects.toThrow(
    `Cannot download ${url}: timeout after 20 ms`,
  );
});
