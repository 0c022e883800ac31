import { PlusIcon } from '@/assets/icon/common/PlusIcon';
import { Avatar } from '@/components/common/Avatar';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { useAccountChoice } from './standInSignIn';

export function AccountChooser() {
  const choice = useAccountChoice();
  if (!choice) return null;
  const { accounts, choose } = choice;
  return (
    <Sheet title="Choose a test account" onClose={() => choose(null)}>
      <Row
        icon={PlusIcon}
        title="New account"
        detail="Start with an empty journal"
        onPress={() => choose('new')}
      />
      {accounts.map(({ subject, displayName, role }) => (
        <Row
          key={subject}
          leading={<Avatar profile={{ displayName, photoUrl: null }} size={36} />}
          title={displayName}
          detail={role}
          onPress={() => choose({ subject })}
        />
      ))}
    </Sheet>
  );
}
