import type { Job } from '../jobs/job';

export const supportJobs: Job[] = [];
