import type { BrowserContextOptions, Page } from 'playwright-core';
import { startDevServers, type DevServers } from '../launcher/dev-servers';
import { launchChromium } from './chromium';

const DEFAULT_PAGE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Rome',
};

interface PreviewPage {
  page: Page;
  /** Every console warning, console error and uncaught exception so far. */
  consoleProblems: string[];
  /** The address of every request and WebSocket so far. */
  requestUrls: string[];
}

/** Chromium, and the servers of `npm run dev` on ephemeral ports. Its pages share one build. */
export interface BrowserSession extends Pick<DevServers, 'previewUrl' | 'apiUrl'> {
  /** Creates a blank page with storage of its own. `page.goto('/')` opens the preview. */
  createPage: (options?: BrowserContextOptions) => Promise<PreviewPage>;
  closeSession: () => Promise<void>;
}

function observePage(page: Page): PreviewPage {
  const consoleProblems: string[] = [];
  const requestUrls: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
  });
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  return { page, consoleProblems, requestUrls };
}

export async function startBrowserSession(): Promise<BrowserSession> {
  const browser = await launchChromium();
  let servers: DevServers | undefined;

  async function closeSession(): Promise<void> {
    await browser.close();
    await servers?.stopServers();
  }

  try {
    servers = await startDevServers({ previewPort: 0, apiPort: 0, isAutomated: true });
    await servers.waitUntilReady();
  } catch (error) {
    await closeSession();
    throw error;
  }

  const { previewUrl, apiUrl } = servers;
  return {
    previewUrl,
    apiUrl,
    closeSession,
    createPage: async (options) =>
      observePage(
        await browser.newPage({ ...DEFAULT_PAGE_OPTIONS, baseURL: previewUrl, ...options }),
      ),
  };
}
