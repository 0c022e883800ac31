import { idSchema, lineSchema, platformSchema } from '@nestwick/contract';
import express from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { firstRow, rows } from '../../server/src/database/query';
import { parseOrRefuse } from '../../server/src/http/parse';
import { refuse } from '../../server/src/http/refusal';
import type { StandInIssuer } from './standInIssuer';

const identityRequest = z.object({
  subject: lineSchema('A subject', 1, 200),
  provider: platformSchema.optional(),
});
const accountsRequest = z.object({ prefix: lineSchema('A prefix', 0, 200).default('') });
const moderatorRequest = z.object({ profileId: idSchema });

export const devRoutes = (pool: Pool, issuer: StandInIssuer) =>
  express
    .Router()
    .use('/dev', express.json())
    .post('/dev/identity', async (request, response) => {
      const { subject, provider } = parseOrRefuse(identityRequest, request.body ?? {});
      response.json(await issuer.identify(subject, provider));
    })
    .get('/dev/accounts', async (request, response) => {
      const { prefix } = parseOrRefuse(accountsRequest, request.query);
      const items = await rows(
        pool,
        `SELECT substring(auth_subject FROM ':(.*)') AS subject, display_name AS "displayName"
         FROM profile
         WHERE starts_with(auth_subject, 'apple:' || $1) AND display_name IS NOT NULL
         ORDER BY created_at DESC LIMIT 10`,
        [prefix],
      );
      response.json({ items, nextCursor: null });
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
