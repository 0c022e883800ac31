import { Header } from '@/components/common/Header';
import { LinkRows, type OutsideLink } from '@/components/common/LinkRows';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';

const SOURCES: OutsideLink[] = [
  {
    title: 'GeoNames',
    detail: 'Towns and ZIP codes, filtered and merged for place search. Used under CC BY 4.0.',
    url: 'https://www.geonames.org',
  },
  {
    title: 'U.S. Census Bureau',
    detail: 'State and county outlines, through us-atlas. In the public domain.',
    url: 'https://www.census.gov/geographies/mapping-files/time-series/geo/carto-boundary-file.html',
  },
  {
    title: 'country-coder',
    detail: 'The borders and waters of the supported area. Used under the ISC License.',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    title: '© OpenStreetMap contributors',
    detail:
      'Time zone boundaries, through timezone-boundary-builder. Used under the Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'eBird, Cornell Lab of Ornithology',
    detail:
      'Its list of sensitive species is the basis of ours. Nestwick is not affiliated with eBird.',
    url: 'https://ebird.org',
  },
  {
    title: 'American Ornithological Society',
    detail: 'Our bird names follow its checklist.',
    url: 'https://americanornithology.org',
  },
  {
    title: 'The Institute for Bird Populations',
    detail: 'Our four-letter species codes follow its list.',
    url: 'https://www.birdpop.org',
  },
  {
    title: 'Inter and Nunito',
    detail: 'The typefaces. Used under the SIL Open Font License.',
    url: 'https://openfontlicense.org',
  },
];

export function CreditsScreen() {
  return (
    <Screen background="surface" header={<Header title="Credits" />}>
      <Text color="muted">
        Nestwick’s places, bird names and type come from work that others share.
      </Text>
      <LinkRows links={SOURCES} />
    </Screen>
  );
}
