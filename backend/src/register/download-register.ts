import axios from 'axios';
import { MAX_INPUT_SIZE_BYTES } from '../input/files';
import { describeError, InputError } from '../input/input-error';
import {
  getAllDevices,
  parseRegisterResponse,
  type Device,
  type RegisterResponse,
} from './register-response';

const PAGE_SIZE = 5000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads every page. `timeoutMs` bounds the whole download, including a slow body. */
export async function downloadRegister(
  url: string,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<Device[]> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return getAllDevices(await downloadPages(url, signal), url);
  } catch (error) {
    if (error instanceof InputError) throw error;
    const reason = signal.aborted ? `timeout after ${timeoutMs} ms` : describeError(error);
    throw new InputError(`Cannot download ${url}: ${reason}`);
  }
}

async function downloadPages(url: string, signal: AbortSignal): Promise<RegisterResponse> {
  const { recordsTotal, data } = await downloadPage(url, 0, signal);
  // Keyed by id, so that pages which repeat devices cannot add up to recordsTotal.
  const devicesById = new Map(data.map((device) => [device.id, device]));

  while (devicesById.size < recordsTotal) {
    const start = devicesById.size;
    const page = await downloadPage(url, start, signal);
    if (page.recordsTotal !== recordsTotal) {
      throw new InputError(
        `recordsTotal changed from ${recordsTotal} to ${page.recordsTotal} during the download of ${url}: run the command again`,
      );
    }
    for (const device of page.data) devicesById.set(device.id, device);
    if (devicesById.size === start) break;
  }
  return { recordsTotal, data: [...devicesById.values()] };
}

async function downloadPage(
  url: string,
  start: number,
  signal: AbortSignal,
): Promise<RegisterResponse> {
  const pageUrl = new URL(url);
  pageUrl.searchParams.set('draw', '1');
  pageUrl.searchParams.set('start', String(start));
  pageUrl.searchParams.set('length', String(PAGE_SIZE));
  const response = await axios.get<string>(pageUrl.href, {
    responseType: 'text',
    maxContentLength: MAX_INPUT_SIZE_BYTES,
    signal,
  });
  return parseRegisterResponse(response.data, url);
}
