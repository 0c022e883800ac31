import type { OutsideLink } from '@/components/common/LinkRows';

export const REFERENCES: OutsideLink[] = [
  {
    title: 'Migratory Bird Treaty Act',
    detail:
      '16 U.S.C. 703–712. Without a permit, you may not take or keep a native migratory bird, or its feathers, nest or eggs.',
    url: 'https://www.fws.gov/law/migratory-bird-treaty-act-1918',
  },
  {
    title: 'Bald and Golden Eagle Protection Act',
    detail:
      '16 U.S.C. 668–668d; 50 CFR 22.6. It also forbids disturbing eagles. Federal guidelines advise staying 330 feet from a Bald Eagle’s nest, or 660 feet for anything loud.',
    url: 'https://www.ecfr.gov/current/title-50/section-22.6',
  },
  {
    title: 'Endangered Species Act',
    detail:
      '16 U.S.C. 1532 and 1538. You may not harass an endangered bird, which includes seriously disrupting its breeding, feeding or sheltering.',
    url: 'https://www.fws.gov/law/endangered-species-act',
  },
  {
    title: 'National parks',
    detail:
      '36 CFR 2.2. You may not feed, touch or frighten wildlife, or disturb its nesting on purpose.',
    url: 'https://www.ecfr.gov/current/title-36/section-2.2',
  },
  {
    title: 'National wildlife refuges',
    detail:
      '50 CFR 27.51. Without a permit, you may not disturb or collect any animal or plant, or try to.',
    url: 'https://www.ecfr.gov/current/title-50/section-27.51',
  },
  {
    title: 'NestWatch Code of Conduct',
    detail: 'Advice on visiting nests safely, from the Cornell Lab of Ornithology.',
    url: 'https://nestwatch.org/learn/how-to-nestwatch/code-of-conduct/',
  },
  {
    title: 'Code of Birding Ethics',
    detail: 'The American Birding Association’s advice for the field.',
    url: 'https://www.aba.org/aba-code-of-birding-ethics/',
  },
];
