import { LegalPage } from './LegalPage';

const SECTIONS = {
  'In short': [
    'Your journal is kept on Nestwick’s own server and shown only to the people you choose. We show no ads, run no analytics and sell nothing about you.',
  ],
  'What we keep': [
    'From Apple or Google sign-in, we keep only the identifier of your account, and not your name or email address.',
    'We keep what you give us: your profile, posts with their exact coordinates, photos, videos, comments, likes, bonds, mutes, reports, and messages to support with any reply address. If you turn notifications on, we keep your device’s push token.',
    'For a subscription we keep its store, plan, dates, state and transaction identifier. We never see your payment details.',
  ],
  'Who sees what': [
    'Every signed-in watcher can see your display name, bio and profile photo. A new post starts as Bonds only. A public post, with its notes and comments, can be seen by every signed-in watcher.',
    'When you make a post public, its location is rounded to 2 decimals, about half a mile, unless you choose the exact spot. While it is rounded, the exact coordinates go to nobody but you. Sensitive species can be public only with a rounded location.',
    'Moderators see content that has been reported, even if it is Bonds only.',
  ],
  'Your location': [
    'The app reads your position only while you use it, and only with your permission. It asks our server for the posts and place names of the area on your map. We store only the spots that you save in posts, and our logs hold no coordinates.',
  ],
  'Photos and video': [
    'We remove location, other metadata and the file name from everything you upload, and don’t keep the original. What a picture shows, and what is said in a clip, can still give a place away.',
  ],
  'Apple and Google': [
    'They provide sign-in, the map, notifications and billing on your phone, under their own privacy policies. The map’s provider learns which area you are looking at. The store receives your Nestwick account’s random identifier with a purchase.',
  ],
  'On your device': [
    'The app keeps recent posts, drafts and posts waiting to upload, so that it works without signal. Signing out clears the recent posts. Drafts and unsent posts wait for the same account to sign in again.',
  ],
  'Deleting your account': [
    'Delete account, in Settings, removes your profile, posts, comments, likes and bonds at once, and your photo and video files within a day. The store’s record of a subscription stays, no longer tied to your account, so that you can restore it. Messages that have already reached support stay in its mailbox.',
  ],
  Questions: ['Write to us with the support form in Settings.'],
};

export function PrivacyScreen() {
  return <LegalPage title="Privacy Policy" sections={SECTIONS} />;
}
