import type { Post } from '@nestwick/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlagIcon } from '@/assets/icon/settings/FlagIcon';
import { SilenceIcon } from '@/assets/icon/settings/SilenceIcon';
import { Button } from '@/components/common/Button';
import { TaskButton } from '@/components/common/TaskButton';
import { refetchPosts } from '@/lib/cache/postCache';
import { goBack } from '@/lib/navigation';
import { muteWatcher } from '@/lib/social/mutes';
import { ReportSheet } from './ReportSheet';

interface Props {
  post: Post;
}

export function PostSafetyActions({ post }: Props) {
  const [reporting, setReporting] = useState(false);

  // This report may be the one that hides the post, so the screen doesn't stay to find it gone.
  function leave() {
    setReporting(false);
    goBack();
    void refetchPosts();
  }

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
        <ReportSheet
          targetType="post"
          targetId={post.id}
          onSent={leave}
          onClose={() => setReporting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
