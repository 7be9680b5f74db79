import { MAX_PAYLOAD_SIZE_BYTES, sectionsPayloadSchema, type SectionsPayload } from '@tratta/core';
import type { AxiosInstance } from 'axios';

const REQUEST_DEADLINE_MS = 25_000;

export type SectionsResponse =
  { status: 'notModified' } | { status: 'modified'; payload: SectionsPayload; etag: string };

interface SectionsRequest {
  /** The stored database's etag, or an empty string for an unconditional request. */
  etag: string;
  /** Receives a fraction in [0, 1], or `null` when the total size is unknown. */
  onProgress: (progress: number | null) => void;
}

function parsePayload(body: ArrayBuffer): SectionsPayload {
  if (body.byteLength > MAX_PAYLOAD_SIZE_BYTES) {
    throw new Error(
      `body must be at most ${MAX_PAYLOAD_SIZE_BYTES} bytes, received ${body.byteLength}`,
    );
  }
  const payload = sectionsPayloadSchema.parse(JSON.parse(new TextDecoder().decode(body)));
  // Records, list rows and the engine's event log are all keyed by id.
  const idCount = new Set(payload.sections.map(({ id }) => id)).size;
  if (idCount < payload.sections.length) {
    throw new Error(`sections must have ${payload.sections.length} ids, received ${idCount}`);
  }
  return payload;
}

/** Sends `GET /sections`. Rejects on a network error, the deadline, or an invalid response. */
export async function fetchSections(
  apiClient: AxiosInstance,
  { etag, onProgress }: SectionsRequest,
): Promise<SectionsResponse> {
  // On a phone axios ignores `maxContentLength`, and on iOS its `timeout` is only an idle timeout.
  const controller = new AbortController();
  const deadlineTimer = setTimeout(() => controller.abort(), REQUEST_DEADLINE_MS);
  try {
    const response = await apiClient.get<ArrayBuffer>('/sections', {
      headers: etag ? { 'If-None-Match': etag } : {},
      // Android reports no progress for a text or JSON response.
      responseType: 'arraybuffer',
      signal: controller.signal,
      validateStatus: (status) => status === 200 || (status === 304 && etag !== ''),
      onDownloadProgress: ({ loaded, progress }) => {
        if (loaded > MAX_PAYLOAD_SIZE_BYTES) controller.abort();
        else onProgress(progress ?? null);
      },
    });
    if (response.status === 304) return { status: 'notModified' };
    return {
      status: 'modified',
      payload: parsePayload(response.data),
      etag: String(response.headers.etag ?? ''),
    };
  } finally {
    clearTimeout(deadlineTimer);
  }
}
