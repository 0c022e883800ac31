import { coarsePoint } from '@nestwick/contract';
import { formatDay, formatPinTime } from '@/lib/format';
import { netChanges, problemsWith } from '@/lib/posts/editorRules';
import { photoOffer } from '@/lib/posts/photoOffer';
import { fromWallClock } from '@/lib/wallClock';

const NOW = Date.parse('2026-05-02T15:00:00Z');
const post = {
  kind: 'nest',
  species: 'American Robin',
  notes: '',
  lat: 41.63,
  lng: -70.62,
  visibility: 'bonds',
  coarsePublic: false,
  observedAt: new Date(NOW).toISOString(),
  photoKey: 'a',
};

describe('before saving', () => {
  it('names each field that the server would refuse', () => {
    const faulty = {
      species: ' ',
      notes: 'x'.repeat(2001),
      photoKey: null,
      lng: 70.62,
      observedAt: '2026-05-03T15:00:00Z',
    };

    expect(problemsWith({ ...post, ...faulty }, post, NOW)).toEqual({
      species: 'Species is required.',
      notes: 'Notes can have at most 2000 characters.',
      photoKey: 'Add a photo or a video.',
      lat: 'Outside supported area',
      observedAt: 'The date and time can’t be in the future.',
    });
  });

  it('counts an emoji as one character, after trimming', () => {
    expect(problemsWith({ ...post, notes: ` ${'🥚'.repeat(2000)}\n` }, post, NOW)).toEqual({});
  });

  it('sends only what differs, with precision beside public and longitude beside latitude', () => {
    expect(netChanges(post, { species: post.species, notes: 'Eggs' })).toEqual({ notes: 'Eggs' });
    expect(netChanges(post, { visibility: 'public', coarsePublic: false })).toEqual({
      visibility: 'public',
      coarsePublic: false,
    });
    expect(netChanges(post, { lat: 41.64, lng: post.lng })).toEqual({ lat: 41.64, lng: post.lng });
  });

  it('previews a half as the database rounds it, away from zero', () => {
    expect(coarsePoint({ lat: 41.625, lng: -70.625 })).toEqual({ lat: 41.63, lng: -70.63 });
  });
});

describe('times', () => {
  it('keeps a late evening in Hawaii on its own day', () => {
    expect(formatPinTime('2026-05-02T09:30:00Z', 'Pacific/Honolulu')).toBe(
      'May 1, 2026 at 11:30 PM HST',
    );
  });

  it('keeps 00:07 on the day that the clocks go forward', () => {
    const time = fromWallClock('2026-03-08T00:07', 'America/New_York').toISOString();

    expect(time).toBe('2026-03-08T05:07:00.000Z');
    expect(formatDay(time, 'America/New_York')).toBe('Mar 8, 2026');
  });
});

describe('a photo’s own place and time', () => {
  const offer = (origin) =>
    photoOffer(
      { point: null, localTime: null, utcOffset: null, ...origin },
      post,
      'America/New_York',
      NOW,
    );
  const NOTHING = { point: null, observedAt: null };

  it('are not offered if they couldn’t be saved', () => {
    expect(offer({ point: { lat: 48.85, lng: 2.35 }, localTime: '2031-01-01T10:00:00' })).toEqual(
      NOTHING,
    );
  });

  it('are not offered for a photo just taken on the spot', () => {
    expect(
      offer({ point: { lat: 41.63001, lng: -70.62 }, localTime: '2026-05-02T10:59:40' }),
    ).toEqual(NOTHING);
  });

  it('follow the camera’s offset, or else the pin’s zone', () => {
    expect(offer({ localTime: '2026-05-01T16:25:00', utcOffset: '-05:00' }).observedAt).toBe(
      '2026-05-01T21:25:00.000Z',
    );
    expect(offer({ localTime: '2026-05-01T16:25:00' }).observedAt).toBe('2026-05-01T20:25:00.000Z');
  });
});
