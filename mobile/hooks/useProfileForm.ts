import { type Profile, profileFieldsSchema, type PublicProfile } from '@nestwick/contract';
import { useState } from 'react';
import type { z } from 'zod';
import { acceptProfile } from '@/lib/session/profile';
import { toastError } from '@/lib/toast';
import { uploadPhoto } from '@/services/api/media';
import type { LocalPhoto } from '@/services/device/media';
import { services } from '@/services/services';
import { usePhotoPicker } from './usePhotoPicker';
import { useSubmit } from './useSubmit';

type Fields = z.infer<typeof profileFieldsSchema>;

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(
  initial: Omit<PublicProfile, 'id'>,
  send: (fields: Fields) => Promise<Profile>,
) {
  const [text, setText] = useState({ displayName: initial.displayName, bio: initial.bio });
  const [photo, setPhoto] = useState<LocalPhoto | null>();
  const pickPhoto = usePhotoPicker();

  async function save(fields: Fields) {
    acceptProfile(await send({ ...fields, photoKey: photo && (await uploadPhoto(photo)) }));
  }

  return {
    ...useSubmit(profileFieldsSchema, text, save, toastError),
    values: {
      ...text,
      photoUrl:
        photo === undefined ? initial.photoUrl : photo && services().files.uriOf(photo.preview),
    },
    changed:
      photo !== undefined || text.displayName !== initial.displayName || text.bio !== initial.bio,
    edit: (changes: Partial<typeof text>) => setText((current) => ({ ...current, ...changes })),
    removePhoto: () => setPhoto(null),
    async choosePhoto() {
      const picked = await pickPhoto('library');
      if (picked) setPhoto(picked.photo);
    },
  };
}
