import type { Post } from '@nestwick/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlagIcon } from '@/assets/icon/settings/FlagIcon';
import { SilenceIcon } from '@/assets/icon/settings/SilenceIcon';
import { Button } from '@/components/common/Button';
import { TaskButton } from '@/components/common/TaskButton';
import { goBack } from '@/lib/navigation';
import { muteWatcher } from '@/lib/social/mutes';
import { useMe } from '@/stores/session';
import { ReportSheet } from './ReportSheet';

interface Props {
  post: Post;
}

export function PostSafetyActions({ post }: Props) {
  const [reporting, setReporting] = useState(false);
  if (useMe().id === post.ownerId) return null;
  return (
    <View>
      <View style={styles.actions}>
        <Button
          small
          look="quiet"
          icon={FlagIcon}
          label="Report"
          onPress={() => setReporting(true)}
        />
        <TaskButton
          small
          look="quiet"
          icon={SilenceIcon}
          label="Mute author"
          task={() => muteWatcher(post.owner, goBack)}
        />
      </View>
      {reporting && (
        <ReportSheet targetType="post" targetId={post.id} onClose={() => setReporting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
