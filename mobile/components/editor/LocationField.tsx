import type { Point, Post } from '@nestwick/contract';
import { memo, useState } from 'react';
import { PinIcon } from '@/assets/icon/post/PinIcon';
import { Field } from '@/components/common/Field';
import { FieldButton } from '@/components/common/FieldButton';
import { Overlay } from '@/components/common/Overlay';
import { SpotPicker } from '@/components/map/SpotPicker';
import { useLocality } from '@/hooks/useLocality';
import { formatLocality, formatPoint } from '@/lib/format';
import { guessTimeZone } from '@/lib/places/guessTimeZone';
import type { Changes } from '@/lib/posts/postEdit';

interface Props {
  post: Post;
  error?: string;
  onChange: (changes: Changes) => void;
}

export const LocationField = memo(function LocationField({ post, error, onChange }: Props) {
  const [moving, setMoving] = useState(false);
  const point = { lat: post.lat, lng: post.lng };
  const known = formatLocality(post);
  const lookedUp = formatLocality(useLocality(known ? null : point));

  function moveTo(spot: Point) {
    setMoving(false);
    if (formatPoint(spot) !== formatPoint(point))
      onChange({ lat: spot.lat, lng: spot.lng, timeZone: guessTimeZone(spot) });
  }

  return (
    <Field label="Location" error={error}>
      <FieldButton
        action="Move the pin"
        icon={PinIcon}
        value={formatPoint(point)}
        detail={known || lookedUp}
        invalid={!!error}
        onPress={() => setMoving(true)}
      />
      {moving && (
        <Overlay label="Move the pin" onClose={() => setMoving(false)}>
          <SpotPicker initialPoint={point} onUse={moveTo} onCancel={() => setMoving(false)} />
        </Overlay>
      )}
    </Field>
  );
});
