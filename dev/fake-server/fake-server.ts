import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { SectionsPayload } from '@tratta/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RESPONSE_HANDLERS, type ResponseMode } from './responses';

const HOST = '127.0.0.1';

interface FakeServerState {
  mode: ResponseMode;
  payload: SectionsPayload;
  /** Every request received, oldest first. */
  requests: Pick<IncomingMessage, 'method' | 'url' | 'headers'>[];
}

interface FakeServer {
  url: string;
  state: StoreApi<FakeServerState>;
  stopServer: () => Promise<void>;
}

/** Starts a stand-in for the sections server on an ephemeral loopback port. */
export async function startFakeServer(initialPayload: SectionsPayload): Promise<FakeServer> {
  const state = createStore<FakeServerState>(() => ({
    mode: 'validPayload',
    payload: initialPayload,
    requests: [],
  }));
  const server = createServer((request, response) => {
    const { mode, payload, requests } = state.getState();
    const { method, url, headers } = request;
    state.setState({ requests: [...requests, { method, url, headers }] });
    if (url === '/sections') RESPONSE_HANDLERS[mode]({ request, response, payload });
    else response.writeHead(404).end();
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    state,
    stopServer: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
