import { z } from 'zod';
import { inMegabytes, LIMITS } from './limits';

const refusal = <Code extends string>(
  status: number,
  code: Code,
  message: string,
  field?: string,
) => ({
  status,
  code,
  message,
  field,
});

/** Every refusal that the API gives, in words fit to show a watcher. */
export const REFUSALS = {
  invalid: refusal(400, 'invalid', 'That request is not valid.'),
  unreadableBody: refusal(400, 'invalid', 'The request’s body is not valid JSON.'),
  badCursor: refusal(400, 'invalid', 'The cursor is not valid.', 'cursor'),
  bodyTooLarge: refusal(413, 'too_large', 'That request is too large.'),
  noSuchRoute: refusal(404, 'not_found', 'There is nothing at this address.'),
  tooFast: refusal(429, 'too_fast', 'That was a lot at once. Wait a little and try again.'),
  serverFault: refusal(500, 'server_fault', 'Something went wrong on our side. Try again.'),
  unavailable: refusal(503, 'unavailable', 'Nestwick is unavailable for a moment. Try again soon.'),

  signedOut: refusal(401, 'signed_out', 'Sign in to continue.'),
  identityRejected: refusal(
    401,
    'identity_rejected',
    'We couldn’t verify that sign-in. Try again.',
  ),
  issuerUnreachable: refusal(
    503,
    'unavailable',
    'We couldn’t reach the sign-in service. Try again soon.',
  ),
  profileRequired: refusal(403, 'profile_required', 'Set up your profile first.'),
  noProfileYet: refusal(404, 'profile_required', 'Set up your profile first.'),
  profileExists: refusal(409, 'profile_exists', 'Your profile is already set up.'),
  suspended: refusal(
    403,
    'suspended',
    'Your account is suspended. You can still read your journal and write to support.',
  ),
  moderatorsOnly: refusal(403, 'moderators_only', 'Only moderators can do that.'),
  noSuchProfile: refusal(404, 'not_found', 'That watcher isn’t available.'),

  noSuchPost: refusal(404, 'not_found', 'This post isn’t available.'),
  notYourPost: refusal(403, 'not_yours', 'Only its author can change this post.'),
  idTaken: refusal(409, 'id_taken', 'That id is already in use.', 'id'),
  postDeleted: refusal(409, 'post_deleted', 'This post was deleted.', 'id'),
  postChanged: refusal(
    409,
    'post_changed',
    'This post has changed since you chose to make it public. Check it and confirm again.',
  ),
  outsideArea: refusal(400, 'outside_area', 'Outside supported area', 'lat'),
  futureDate: refusal(
    400,
    'future_date',
    'The date and time can’t be in the future.',
    'observedAt',
  ),
  mediaRequired: refusal(400, 'media_required', 'Add a photo or a video.', 'photoKey'),

  noFile: refusal(400, 'invalid', 'Attach one photo or video as “file”.', 'file'),
  unknownPhoto: refusal(
    400,
    'unknown_media',
    'That photo isn’t on the server. Upload it again.',
    'photoKey',
  ),
  unknownVideo: refusal(
    400,
    'unknown_media',
    'That video isn’t on the server. Upload it again.',
    'videoKey',
  ),
  photoTooLarge: refusal(
    413,
    'too_large',
    `A photo can be at most ${inMegabytes(LIMITS.photoBytes)} MB.`,
    'file',
  ),
  tooManyPixels: refusal(
    413,
    'too_large',
    `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    'file',
  ),
  videoTooLarge: refusal(
    413,
    'too_large',
    `A video can be at most ${inMegabytes(LIMITS.videoBytes)} MB. Shorten it in your photo library, or record at a lower quality.`,
    'file',
  ),
  wrongFileType: refusal(
    415,
    'wrong_file_type',
    'Use a JPEG or HEIC photo, or an MP4 or MOV video.',
    'file',
  ),
  damagedFile: refusal(
    415,
    'damaged_file',
    'That file is damaged or incomplete. Choose it again.',
    'file',
  ),
  trimPastEnd: refusal(
    400,
    'invalid',
    'The chosen start is past the end of the clip.',
    'trimStart',
  ),
  uploadsBusy: refusal(429, 'too_fast', 'Many uploads are under way. Try again in a moment.'),
  storageFull: refusal(
    507,
    'storage_full',
    'The server can’t store files right now. Try again later.',
  ),
  noSuchMedia: refusal(404, 'not_found', 'This file isn’t available, or its link has expired.'),

  premiumForVideo: refusal(
    402,
    'premium_required',
    'Video clips need Nestwick Premium.',
    'videoKey',
  ),
  premiumForMorePosts: refusal(
    402,
    'premium_required',
    `A free journal holds ${LIMITS.freePosts} posts. Premium has no limit.`,
  ),
  receiptRejected: refusal(
    400,
    'receipt_rejected',
    'We couldn’t verify that purchase with the store.',
    'receipt',
  ),
  receiptOfAnother: refusal(
    409,
    'receipt_of_another',
    'That subscription belongs to another Nestwick account.',
  ),
  storeUnreachable: refusal(
    503,
    'store_unreachable',
    'We couldn’t reach the store to confirm your purchase. We’ll keep trying.',
  ),
  notificationRejected: refusal(
    401,
    'notification_rejected',
    'That notification is not from the store.',
  ),

  selfBond: refusal(400, 'self_bond', 'You can’t bond with yourself.', 'addresseeId'),
  alreadyBonded: refusal(409, 'already_bonded', 'You two are already bonded.'),
  alreadyAsked: refusal(409, 'already_asked', 'You have already sent this watcher a request.'),
  theyAskedFirst: refusal(
    409,
    'they_asked_first',
    'This watcher has already asked you. Answer their request under Incoming.',
  ),
  declinedRecently: refusal(
    409,
    'declined_recently',
    `You can ask again ${LIMITS.daysAfterDecline} days after a request is declined.`,
  ),
  noSuchBond: refusal(404, 'not_found', 'That request or bond isn’t available.'),
  notYourMove: refusal(403, 'not_yours', 'Only the other watcher can do that.'),
  bondMovedOn: refusal(409, 'bond_changed', 'That request or bond has already changed.'),

  noSuchComment: refusal(404, 'not_found', 'That comment isn’t available.'),
  replyTooDeep: refusal(
    400,
    'reply_too_deep',
    'Reply to the first comment of the thread.',
    'parentId',
  ),
  notYourComment: refusal(
    403,
    'not_yours',
    'Only its author or the post’s owner can delete a comment.',
  ),
  selfMute: refusal(400, 'self_mute', 'You can’t mute yourself.', 'mutedId'),
  selfReport: refusal(400, 'self_report', 'You can’t report your own content.', 'targetId'),
  noSuchReport: refusal(404, 'not_found', 'That report isn’t available.'),
  reportClosed: refusal(409, 'report_closed', 'That report has already been handled.'),
};

export type RefusalName = keyof typeof REFUSALS;
export type ErrorCode = (typeof REFUSALS)[RefusalName]['code'];

export const errorBodySchema = z
  .object({
    error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
