import type { IncomingMessage, ServerResponse } from 'node:http';
import type { SectionsPayload } from '@tratta/core';

const TRICKLE_INTERVAL_MS = 1000;
const OVERSIZED_PADDING_BYTES = 6_000_000;

interface RequestContext {
  request: IncomingMessage;
  response: ServerResponse;
  payload: SectionsPayload;
}

function formatEtag({ version }: SectionsPayload): string {
  return `W/"${version}"`;
}

/** Sends the headers of a 200 response for `json`, and returns its body. */
function writeJsonHeaders({ response, payload }: RequestContext, json: unknown = payload): Buffer {
  const body = Buffer.from(JSON.stringify(json));
  response.writeHead(200, {
    'Content-Type': 'application/json',
    'Content-Length': body.length,
    ETag: formatEtag(payload),
  });
  return body;
}

function sendPayload(context: RequestContext, overrides: object = {}): void {
  context.response.end(writeJsonHeaders(context, { ...context.payload, ...overrides }));
}

export const RESPONSE_HANDLERS = {
  /** The payload, or 304 when `If-None-Match` is its etag. */
  validPayload: (context) => {
    const { request, response, payload } = context;
    if (request.headers['if-none-match'] === formatEtag(payload)) response.writeHead(304).end();
    else sendPayload(context);
  },
  notModified: ({ response }) => void response.writeHead(304).end(),
  serverError: ({ response }) => void response.writeHead(500).end('Internal Server Error'),
  hang: () => undefined,
  captivePortal: ({ response }) => {
    response.writeHead(200, { 'Content-Type': 'text/html' });
    response.end('<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>');
  },
  truncatedBody: (context) => {
    const body = writeJsonHeaders(context);
    context.response.write(body.subarray(0, body.length / 2), () => context.response.destroy());
  },
  /** One byte per interval, so the connection is never idle. */
  slowBody: (context) => {
    const body = writeJsonHeaders(context);
    let sentByteCount = 0;
    const sendNextByte = (): void => {
      context.response.write(body.subarray(sentByteCount, sentByteCount + 1));
      sentByteCount += 1;
    };
    const timer = setInterval(sendNextByte, TRICKLE_INTERVAL_MS);
    context.response.on('close', () => clearInterval(timer));
    sendNextByte();
  },
  emptyList: (context) => sendPayload(context, { sections: [] }),
  invalidSection: (context) => {
    const [firstSection, ...otherSections] = context.payload.sections;
    sendPayload(context, { sections: [{ ...firstSection, limitKmh: '130' }, ...otherSections] });
  },
  duplicateIds: (context) => {
    const { sections } = context.payload;
    sendPayload(context, { sections: [...sections, ...sections] });
  },
  /** Valid except for its size. */
  oversizedBody: (context) =>
    sendPayload(context, { padding: ' '.repeat(OVERSIZED_PADDING_BYTES) }),
} satisfies Record<string, (context: RequestContext) => void>;

export type ResponseMode = keyof typeof RESPONSE_HANDLERS;
