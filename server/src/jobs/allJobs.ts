import { authJobs } from '../auth/jobs';
import { mediaJobs } from '../media/jobs';
import { subscriptionJobs } from '../subscription/jobs';
import { supportJobs } from '../support/jobs';
import type { Job } from './job';

export const allJobs: Job[] = [...authJobs, ...mediaJobs, ...subscriptionJobs, ...supportJobs];
