import type { Job } from '../jobs/job';
import type { Parts } from '../parts';
import { askGoogle } from './intake';
import { listUnacknowledged, stopAcknowledging } from './queries';
import { recordStatement } from './record';

async function acknowledgeAgain(parts: Parts, token: string) {
  const statement = await askGoogle(parts, token);
  if (statement) await recordStatement(parts, statement);
  else await stopAcknowledging(parts.pool, token);
}

export const subscriptionJobs: Job[] = [
  {
    name: 'acknowledge-purchases',
    everySeconds: 600,
    async run(context) {
      for (const { token } of await listUnacknowledged(context.pool)) {
        // One purchase that Google can't answer for must not hold up those behind it.
        await acknowledgeAgain(context, token).catch((err: unknown) =>
          context.log.warn({ err }, 'purchase not yet acknowledged'),
        );
      }
    },
  },
];
