import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

// Not fetch, which gives up after five minutes: a slow machine's first bundle can take longer.
async function download(url: URL) {
  const [reply] = (await once(get(url), 'response')) as [IncomingMessage];
  return { ok: reply.statusCode === 200, body: await text(reply) };
}

/** Has the bundler build the page's scripts before a browser asks. False if they don't build. */
export async function warmUp(pageUrl: string): Promise<boolean> {
  for (;;) {
    try {
      const page = await download(new URL(pageUrl));
      const sources = [...page.body.matchAll(/(?<=<script src=")[^"]+/g)];
      const scripts = await Promise.all(sources.map(([src]) => download(new URL(src, pageUrl))));
      return page.ok && scripts.every(({ ok }) => ok);
    } catch {
      // The bundler isn't listening yet.
      await sleep(250);
    }
  }
}
