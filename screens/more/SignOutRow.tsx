import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Banner, Dialog, Row } from '../../components';
import { useSignOut } from '../../hooks/useAccountMutations';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';

export function SignOutRow() {
  const signOut = useSignOut();
  const unsentWarning = useUnsentWarning();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Row
        icon={LogOut}
        tone="neutral"
        title="Sign out"
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title="Sign out?"
        message="Your kitchen is removed from this phone until you sign in again."
        confirmLabel={unsentWarning ? 'Sign out anyway' : 'Sign out'}
        isDestructive={unsentWarning !== null}
        onConfirm={signOut}
      >
        {unsentWarning && <Banner tone="warning" message={unsentWarning} />}
      </Dialog>
    </>
  );
}
