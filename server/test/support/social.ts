import { ok } from './client';

/** Parts for tests that name no place, which spares them loading the gazetteer. */
export const withoutGazetteer = {
  geocoder: { search: async () => [], reverse: async () => ({ city: null, state: null }) },
};

export const watchers = (server, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.watcher()));

export const ask = (from, to) => from.post('/bonds', { addresseeId: to.id });

export const mute = (muter, muted) => muter.post('/mutes', { mutedId: muted.id });

export const say = (author, post, body = 'Lovely find.', more = {}) =>
  author.post(`/posts/${post.id}/comments`, { body, ...more });

export const report = (reporter, targetType, target, more = {}) =>
  reporter.post('/reports', { targetType, targetId: target.id, reason: 'spam', ...more });

export const reportByAll = (reporters, post) =>
  Promise.all(reporters.map((reporter) => ok(report(reporter, 'post', post))));

export const rule = (moderator, { id }, action) =>
  moderator.post(`/moderation/reports/${id}/${action}`);

export const setStatus = (server, watcher, status) =>
  server.sql('UPDATE profile SET status = $2 WHERE id = $1', [watcher.id, status]);

/** Posts whose stored counts differ from a recount. */
export const miscounted = (server) =>
  server.sql(
    `SELECT p.id FROM post p LEFT JOIN post_tally t ON t.post_id = p.id
     WHERE coalesce(like_count, 0) <> (SELECT count(*) FROM post_like WHERE post_id = p.id)
       OR coalesce(comment_count, 0) <> (
         SELECT count(*) FROM comment c JOIN profile author ON author.id = c.author_id
         WHERE c.post_id = p.id AND c.status = 'active' AND author.status = 'active')`,
  );
