import { LIMITS } from '@nestwick/contract';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import type { ProfileForm } from '@/hooks/useProfileForm';

interface Props {
  form: ProfileForm;
}

export function ProfileFields({ form: { values, errors, edit, choosePhoto, removePhoto } }: Props) {
  return (
    <>
      <View style={styles.photo}>
        <Avatar profile={values} size={100} />
        <View style={styles.photoActions}>
          <Button
            look="quiet"
            small
            label={values.photoUrl ? 'Change photo' : 'Add a photo'}
            onPress={choosePhoto}
          />
          {values.photoUrl && (
            <Button look="quiet" small label="Remove photo" onPress={removePhoto} />
          )}
        </View>
        <Text variant="secondary" color="muted" centered>
          Every watcher can see your name, bio and photo.
        </Text>
      </View>
      <TextField
        label="Display name"
        value={values.displayName}
        onChangeText={(displayName) => edit({ displayName })}
        limit={LIMITS.displayName}
        error={errors.displayName}
        autoCapitalize="words"
        autoCorrect={false}
        placeholder="How friends will find you"
      />
      <TextField
        label="Bio"
        value={values.bio}
        onChangeText={(bio) => edit({ bio })}
        limit={LIMITS.bio}
        error={errors.bio}
        multiline
        placeholder="Your patch, your favorite birds (optional)"
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center' },
  photoActions: { flexDirection: 'row' },
});
