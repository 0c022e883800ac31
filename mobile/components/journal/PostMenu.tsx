import type { Post } from '@nestwick/contract';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { PencilIcon } from '@/assets/icon/common/PencilIcon';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { VISIBILITY_CHANGES } from '@/components/post/wording';
import { mayWrite } from '@/lib/posts/allowance';
import { openEditor } from '@/lib/posts/editing';
import { deleteOwnPost, toggleVisibility } from '@/lib/posts/ownerActions';

interface Props {
  post: Post;
  onClose: () => void;
}

/** All that the swipes do, for those who can't or don't swipe. */
export function PostMenu({ post, onClose }: Props) {
  function edit() {
    onClose();
    if (mayWrite()) openEditor(post.id);
  }

  return (
    <Sheet title={post.species} onClose={onClose}>
      <Row icon={PencilIcon} title="Edit" trailing={null} onPress={edit} />
      <Row
        icon={VISIBILITY_CHANGES[post.visibility].icon}
        title={VISIBILITY_CHANGES[post.visibility].label}
        trailing={null}
        onPress={() => toggleVisibility(post).then(onClose)}
      />
      <Row
        icon={BinIcon}
        title="Delete"
        color="danger"
        trailing={null}
        onPress={() => deleteOwnPost(post).then(onClose)}
      />
    </Sheet>
  );
}
