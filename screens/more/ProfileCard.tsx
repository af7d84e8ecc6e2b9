import { FormikProvider } from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  DisplayNameField,
  FormError,
  IconButton,
  Sheet,
  Text,
  useIsLargeText,
  validateDisplayName,
} from '../../components';
import { useRenameUserMutation } from '../../hooks/useAccountMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession } from '../../hooks/useSession';

export function ProfileCard() {
  const user = useSession((session) => session.user);
  const [isEditing, setIsEditing] = useState(false);
  const isLargeText = useIsLargeText();
  const stopEditing = () => setIsEditing(false);
  if (!user) return null;

  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      {!isLargeText && <Avatar name={user.displayName} userId={user.id} size={56} />}
      <View className="flex-1">
        <Text variant="section" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {user.email ?? user.phone}
        </Text>
      </View>
      <IconButton variant="muted" icon={Pencil} label="Edit your name" onPress={() => setIsEditing(true)} />
      <Sheet isOpen={isEditing} onClose={stopEditing} title="Edit your name">
        <DisplayNameForm displayName={user.displayName} onSaved={stopEditing} />
      </Sheet>
    </Card>
  );
}

function DisplayNameForm({ displayName, onSaved }: { displayName: string; onSaved(): void }) {
  const renameUser = useRenameUserMutation();
  const form = useRequestForm({
    initialValues: { displayName },
    validators: { displayName: validateDisplayName },
    sendRequest: (values) => renameUser.mutateAsync(values.displayName, { onSuccess: onSaved }),
  });

  return (
    <FormikProvider value={form}>
      <DisplayNameField
        hint="Your household sees it beside what you add."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitOnce}
      />
      <FormError />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitOnce} />
    </FormikProvider>
  );
}
