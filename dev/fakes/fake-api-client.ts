import type { SectionsPayload } from '@tratta/core';
import axios, { AxiosError, type AxiosInstance } from 'axios';

/**
 * Answers `GET /sections` from memory, for tests that need no socket. The etag is the payload's
 * version. While `getPayload` returns `undefined` the server is unreachable.
 */
export function createFakeApiClient(getPayload: () => SectionsPayload | undefined): AxiosInstance {
  return axios.create({
    adapter: (config) => {
      const payload = getPayload();
      if (!payload) {
        return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      }
      const etag = `"${payload.version}"`;
      const isModified = config.headers.get('If-None-Match') !== etag;
      return Promise.resolve({
        config,
        status: isModified ? 200 : 304,
        statusText: '',
        headers: { etag },
        data: new TextEncoder().encode(isModified ? JSON.stringify(payload) : '').buffer,
      });
    },
  });
}
