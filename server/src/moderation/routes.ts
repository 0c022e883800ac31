import { endpoints, type ModerationAction, type ModerationCase } from '@nestwick/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/paging';
import { route, type Route } from '../http/route';
import { presentPublicProfile } from '../me/publicProfile';
import { mediaUrl } from '../media/urls';
import type { Context } from '../parts';
import { type CaseRow, selectCases } from './queries';
import { ruleOnReport } from './rulings';

export function moderationRoutes(context: Context): Route[] {
  function present(row: CaseRow): ModerationCase {
    const { seq, author, title, text, hidden, pictureKey, videoKey, ...reports } = row;
    return {
      ...reports,
      createdAt: reports.createdAt.toISOString(),
      preview: {
        author: presentPublicProfile(context, author),
        title,
        text,
        hidden,
        thumbUrl: pictureKey && mediaUrl(context, pictureKey, 'thumb'),
        photoUrl: pictureKey && mediaUrl(context, pictureKey, 'photo'),
        videoUrl: videoKey && mediaUrl(context, videoKey, 'video'),
      },
    };
  }

  const ruling = (endpoint: typeof endpoints.dismissCase, action: ModerationAction) =>
    route(endpoint, ({ viewer, params }) => ruleOnReport(context, viewer.id, params.id, action));

  return [
    route(endpoints.listModerationCases, async ({ query: { cursor, limit } }) => {
      const found = await selectCases(context.pool, readCursor(z.int(), cursor) ?? 0, limit + 1);
      return toPage(found, limit, ({ seq }) => seq, present);
    }),

    ruling(endpoints.dismissCase, 'dismiss'),
    ruling(endpoints.hideCaseTarget, 'hide'),
    ruling(endpoints.suspendCaseAuthor, 'suspend'),
  ];
}
