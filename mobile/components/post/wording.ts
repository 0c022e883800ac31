import { BinocularsIcon } from '@/assets/icon/post/BinocularsIcon';
import { GlobeIcon } from '@/assets/icon/post/GlobeIcon';
import { NestIcon } from '@/assets/icon/post/NestIcon';
import { PadlockIcon } from '@/assets/icon/post/PadlockIcon';

export const VISIBILITIES = {
  bonds: { label: 'Bonds only', icon: PadlockIcon },
  public: { label: 'Public', icon: GlobeIcon },
};

export const KINDS = {
  nest: { label: 'Nest', icon: NestIcon },
  sighting: { label: 'Sighting', icon: BinocularsIcon },
};

/** By a post's present visibility. */
export const VISIBILITY_CHANGES = {
  bonds: { label: 'Make public', icon: GlobeIcon, color: 'public' },
  public: { label: 'Make bonds only', icon: PadlockIcon, color: 'bonds' },
} as const;
