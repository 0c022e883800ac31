import type { Job } from '../jobs/job';
import { askGoogle } from './intake';
import { listUnacknowledged } from './queries';
import { recordStatement } from './record';

export const subscriptionJobs: Job[] = [
  {
    name: 'acknowledge purchases',
    everySeconds: 600,
    async run(context) {
      for (const { token } of await listUnacknowledged(context.pool)) {
        const statement = await askGoogle(context, token);
        if (statement) await recordStatement(context, statement);
      }
    },
  },
];
