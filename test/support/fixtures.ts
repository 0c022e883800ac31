import { test as base, expect } from '@playwright/test';
import { pino } from 'pino';
import { servePreview } from '../../dev/previewBuild';
import { createScratch } from '../../dev/server/scratch';
import { startDevServer } from '../../dev/server/startDevServer';
import { apiClient } from '../../server/test/support/client';
import { onboard, signIn, ZILKER_PARK } from '../../server/test/support/watchers';

// The browser's own reports of refused requests and of software WebGL, which the page can't prevent.
const NOT_THE_APP =
  /Failed to load resource|WebSocket connection to|GL Driver Message|software WebGL/;

export const test = base.extend({
  /** With the demo watchers and posts. */
  seed: [false, { option: true }],
  /** Handed to the server in place of the usual ones. */
  parts: [{}, { option: true }],

  /** The real server, on a database of this test's own. */
  async server({ seed, parts }, provide) {
    const scratch = await createScratch();
    const options = { ...scratch, seed, parts: { log: pino({ level: 'silent' }), ...parts } };
    let running = await startDevServer(options);
    const server = {
      ...running,
      anonymous: apiClient(() => server.url),
      sql: async (text, values?) => (await server.context.pool.query(text, values)).rows,
      signIn: (subject?) => signIn(server, subject),
      watcher: (traits?) => onboard(server, traits),
      async stop() {
        await running?.close();
        running = null;
      },
      async start() {
        running = await startDevServer({ ...options, port: server.port });
        Object.assign(server, running);
      },
    };
    await provide(server);
    await server.stop();
    await scratch.remove();
  },

  /** Opens the app in a browser of its own: signed in if given a watcher, with location denied if `at` is null. */
  async openApp({ browser, server }, provide) {
    const site = await servePreview(server.url);
    const contexts = [];
    const complaints = [];

    await provide(
      async (
        watcher?,
        { path = '/', at = ZILKER_PARK, expectedErrors = NOT_THE_APP, ...options } = {},
      ) => {
        const session = watcher && {
          version: 1,
          current: { token: watcher.token, accountId: watcher.id },
          toEnd: [],
        };
        const context = await browser.newContext({
          baseURL: site.url,
          reducedMotion: 'reduce',
          ...(at && {
            permissions: ['geolocation'],
            geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 9 },
          }),
          storageState: {
            cookies: [],
            origins: session
              ? [
                  {
                    origin: site.url,
                    localStorage: [{ name: 'session', value: JSON.stringify(session) }],
                  },
                ]
              : [],
          },
          ...options,
        });
        contexts.push(context);
        context.on('weberror', (failure) => complaints.push(failure.error().stack));
        context.on('console', (message) => {
          if (
            ['error', 'warning'].includes(message.type()) &&
            ![NOT_THE_APP, expectedErrors].some((known) => known.test(message.text()))
          )
            complaints.push(message.text());
        });
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    site.close();
    expect(complaints, 'console errors and warnings').toEqual([]);
  },
});
