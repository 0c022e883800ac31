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
