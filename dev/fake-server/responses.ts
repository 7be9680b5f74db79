import type { IncomingMessage, ServerResponse } from 'node:http';
import type { SectionsPayload } from '@tratta/core';

const TRICKLE_INTERVAL_MS = 1000;
const OVERSIZED_PADDING_BYTES = 6_000_000;

interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  payload: SectionsPayload;
}

function formatEtag({ version }: SectionsPayload): string {
  return `W/"${version}"`;
}

/** Sends the headers of a 200 response for `json`, and returns its body. */
function writeJsonHeaders({ response, payload }: Exchange, json: unknown = payload): Buffer {
  const body = Buffer.from(JSON.stringify(json));
  response.writeHead(200, {
    'Content-Type': 'application/json',
    'Content-Length': body.length,
    ETag: formatEtag(payload),
  });
  return body;
}

function sendPayload(exchange: Exchange, overrides: object = {}): void {
  exchange.response.end(writeJsonHeaders(exchange, { ...exchange.payload, ...overrides }));
}

export const RESPONSE_HANDLERS = {
  /** The payload, or 304 when `If-None-Match` is its etag. */
  fixedFile: (exchange) => {
    const { request, response, payload } = exchange;
    if (request.headers['if-none-match'] === formatEtag(payload)) response.writeHead(304).end();
    else sendPayload(exchange);
  },
  notModified: ({ response }) => void response.writeHead(304).end(),
  serverError: ({ response }) => void response.writeHead(500).end('Internal Server Error'),
  hang: () => undefined,
  captivePortal: ({ response }) => {
    response.writeHead(200, { 'Content-Type': 'text/html' });
    response.end('<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>');
  },
  truncatedBody: (exchange) => {
    const body = writeJsonHeaders(exchange);
    exchange.response.write(body.subarray(0, body.length / 2), () => exchange.response.destroy());
  },
  /** One byte per interval, so the connection is never idle. */
  trickle: (exchange) => {
    const body = writeJsonHeaders(exchange);
    let sentByteCount = 0;
    const sendNextByte = (): void => {
      exchange.response.write(body.subarray(sentByteCount, sentByteCount + 1));
      sentByteCount += 1;
    };
    const timer = setInterval(sendNextByte, TRICKLE_INTERVAL_MS);
    exchange.response.on('close', () => clearInterval(timer));
    sendNextByte();
  },
  emptyList: (exchange) => sendPayload(exchange, { sections: [] }),
  invalidSection: (exchange) => {
    const [firstSection, ...otherSections] = exchange.payload.sections;
    sendPayload(exchange, { sections: [{ ...firstSection, limitKmh: '130' }, ...otherSections] });
  },
  duplicateIds: (exchange) => {
    const { sections } = exchange.payload;
    sendPayload(exchange, { sections: [...sections, ...sections] });
  },
  /** Valid except for its size. */
  oversizedBody: (exchange) =>
    sendPayload(exchange, { padding: ' '.repeat(OVERSIZED_PADDING_BYTES) }),
} satisfies Record<string, (exchange: Exchange) => void>;

export type ResponseMode = keyof typeof RESPONSE_HANDLERS;
