import { type Profile, profileFieldsSchema, type PublicProfile } from '@nestwick/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { fieldErrors } from '@/lib/fieldErrors';
import { acceptProfile } from '@/lib/session/profile';
import { toastError } from '@/lib/toast';
import { uploadPhoto } from '@/services/api/media';
import type { LocalPhoto } from '@/services/device/media';
import { services } from '@/services/services';
import { usePhotoPicker } from './usePhotoPicker';

type Fields = z.infer<typeof profileFieldsSchema>;

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(
  initial: Omit<PublicProfile, 'id'>,
  send: (fields: Fields) => Promise<Profile>,
) {
  const [text, setText] = useState({ displayName: initial.displayName, bio: initial.bio });
  const [photo, setPhoto] = useState<LocalPhoto | null>();
  const [tried, setTried] = useState(false);
  const pickPhoto = usePhotoPicker();
  const parsed = profileFieldsSchema.safeParse(text);

  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (fields: Fields) =>
      send({ ...fields, photoKey: photo && (await uploadPhoto(photo)) }),
    onSuccess: acceptProfile,
    onError: toastError,
  });

  return {
    values: {
      ...text,
      photoUrl:
        photo === undefined ? initial.photoUrl : photo && services().files.uriOf(photo.preview),
    },
    errors: tried ? fieldErrors(parsed.error) : {},
    changed:
      photo !== undefined || text.displayName !== initial.displayName || text.bio !== initial.bio,
    saving: isPending,
    edit: (changes: Partial<typeof text>) => setText((current) => ({ ...current, ...changes })),
    removePhoto: () => setPhoto(null),
    async choosePhoto() {
      const picked = await pickPhoto('library');
      if (picked) setPhoto(picked.photo);
    },
    /** Resolves true once saved. */
    async submit() {
      setTried(true);
      return (
        parsed.success &&
        mutateAsync(parsed.data).then(
          () => true,
          () => false,
        )
      );
    },
  };
}
