import { LIMITS } from '@nestwick/contract';
import { LegalPage } from './LegalPage';

const SECTIONS = {
  'Who can use Nestwick': [
    'Nestwick is a journal of nests and sightings for people who are 18 or older and in the United States. By using it you agree to these terms.',
  ],
  'The birds come first': [
    'Follow wildlife and trespass laws. Don’t disturb a bird, nest or egg to make a post, and don’t use a place that you learned here to do so.',
    'Don’t post harassment, spam, anything unlawful, or photos and video that you have no right to share.',
  ],
  'Your posts stay yours': [
    'You allow us to store, convert and show what you post to the people you choose, until you delete it. We use it for nothing else.',
  ],
  'Free and Premium': [
    `A free journal holds ${LIMITS.freePosts} posts with photos. Premium removes that limit and adds video clips of up to ${LIMITS.videoSeconds} seconds.`,
    'Premium is a subscription sold and billed by the App Store or Google Play, at the price and period shown before you buy. It renews automatically unless you cancel in that store at least 24 hours before the period ends. A free trial or introductory price turns into the regular price in the same way.',
    'If you cancel, Premium lasts to the end of the period. Refunds are the store’s decision, and a refund ends Premium. Deleting the app or your account does not cancel a subscription.',
    'A subscription belongs to one Nestwick account, on all its devices. If you delete that account, you can restore the subscription to a new one.',
  ],
  'When Premium ends': [
    `You keep every post and video, and can go on viewing and editing them. You can’t add new videos, or new posts beyond ${LIMITS.freePosts}.`,
  ],
  Moderation: [
    `Anyone can report a post, comment or profile. A post that ${LIMITS.reportersToHide} people report is hidden until a moderator has reviewed it. Moderators can hide content and suspend accounts that break these terms. A suspended account can still read its journal, write to support and be deleted.`,
  ],
  'What we can’t promise': [
    'Posts come from other watchers, and their places and species may be wrong. Don’t rely on the map to find your way. Nestwick is provided as it is, and to the extent that the law allows, we are not liable for losses that come from using it.',
  ],
  Questions: ['Write to us with the support form in Settings.'],
};

export function TermsScreen() {
  return <LegalPage title="Terms of Use" sections={SECTIONS} />;
}
