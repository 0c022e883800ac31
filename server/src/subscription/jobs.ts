import type { Job } from '../jobs/job';

export const subscriptionJobs: Job[] = [];
