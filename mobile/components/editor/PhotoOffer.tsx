import type { Post } from '@nestwick/contract';
import { compact } from 'es-toolkit/array';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useLocality } from '@/hooks/useLocality';
import { useTimeZone } from '@/hooks/useTimeZone';
import { formatLocality, formatPinTime, formatPoint } from '@/lib/format';
import { photoOffer } from '@/lib/posts/photoOffer';
import type { Changes } from '@/lib/posts/postEdit';
import type { PhotoOrigin } from '@/services/device/media';

interface Props {
  origin: PhotoOrigin;
  post: Post;
  onChange: (changes: Changes) => void;
}

export function PhotoOffer({ origin, post, onChange }: Props) {
  const timeZone = useTimeZone(origin.point ?? post);
  const { point, observedAt } = photoOffer(origin, post, timeZone);
  const locality = formatLocality(useLocality(point));
  if (!point && !observedAt) return null;

  const offered = compact([point && 'place', observedAt && 'time']).join(' and ');
  const facts = compact([
    observedAt && formatPinTime(observedAt, timeZone),
    point && compact([formatPoint(point), locality]).join(' · '),
  ]);
  return (
    <Notice title={`This photo has its own ${offered}`} text={facts.join('\n')}>
      <Button
        small
        look="outline"
        label={`Use its ${offered}`}
        onPress={() =>
          onChange({ ...(point && { ...point, timeZone }), ...(observedAt && { observedAt }) })
        }
      />
    </Notice>
  );
}
