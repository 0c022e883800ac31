import type { Job } from '../jobs/job';

export const mediaJobs: Job[] = [];
