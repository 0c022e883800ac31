import { LIMITS, type Post, postFieldsSchema, REFUSALS } from '@nestwick/contract';
import { isInUs } from '@nestwick/contract/places';
import { pick } from 'es-toolkit/object';
import { trueNow } from '../clock';
import { fieldErrors } from '../fieldErrors';
import { type ChangeName, type Changes, hasPhoto, hasVideo, namesIn } from './postEdit';

/** What the server would refuse, by field, so that it is mended at the nest and not hours later. */
export function problemsWith(post: Post, found: Post, now = trueNow()) {
  const problems = fieldErrors(postFieldsSchema.safeParse(post).error);
  if (!hasPhoto(post) && !hasVideo(post)) problems.photoKey = REFUSALS.mediaRequired.message;
  if (
    post.observedAt !== found.observedAt &&
    Date.parse(post.observedAt) > now + LIMITS.clockSkewMs
  )
    problems.observedAt = REFUSALS.futureDate.message;
  if (!isInUs(post)) problems.lat = REFUSALS.outsideArea.message;
  return problems;
}

/** Leaves out what was changed and changed back, which must not overwrite another device's edit. */
export function netChanges(found: Post, changes: Changes): Changes {
  const differs = (name: ChangeName) =>
    name === 'photo' || name === 'video' || changes[name] !== found[name];
  const net = pick(changes, namesIn(changes).filter(differs));
  const edited = { ...found, ...changes };
  const moved = 'lat' in net || 'lng' in net;
  // The server takes a lone "public" to mean approximate.
  const reshared = edited.visibility === 'public' && ('visibility' in net || 'coarsePublic' in net);
  return {
    ...net,
    ...(moved && pick(edited, ['lat', 'lng'])),
    ...(reshared && pick(edited, ['visibility', 'coarsePublic'])),
  };
}
