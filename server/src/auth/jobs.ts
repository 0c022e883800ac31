import type { Job } from '../jobs/job';
import { deleteExpired } from './queries';

export const authJobs: Job[] = [
  {
    name: 'delete-expired-sessions',
    everySeconds: 3600,
    async run({ pool, now }) {
      await deleteExpired(pool, now());
    },
  },
];
