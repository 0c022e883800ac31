import { idSchema, lineSchema, platformSchema } from '@nestwick/contract';
import express from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { firstRow } from '../../server/src/database/query';
import { parseOrRefuse } from '../../server/src/http/parse';
import { refuse } from '../../server/src/http/refusal';
import type { StandInIssuer } from './standInIssuer';

const identityRequest = z.object({
  subject: lineSchema('A subject', 1, 200),
  provider: platformSchema.optional(),
});
const moderatorRequest = z.object({ profileId: idSchema });

export const devRoutes = (pool: Pool, issuer: StandInIssuer) =>
  express
    .Router()
    .use('/dev', express.json())
    .post('/dev/identity', async (request, response) => {
      const { subject, provider } = parseOrRefuse(identityRequest, request.body ?? {});
      response.json(await issuer.identify(subject, provider));
    })
    .post('/dev/moderators', async (request, response) => {
      const { profileId } = parseOrRefuse(moderatorRequest, request.body ?? {});
      const promoted = await firstRow(
        pool,
        `UPDATE profile SET role = 'moderator' WHERE id = $1 RETURNING id, role`,
        [profileId],
      );
      response.json(promoted ?? refuse('noSuchProfile'));
    });
