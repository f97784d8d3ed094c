import { useForm } from 'react-hook-form';

import NewPasswordField from '../../components/auth/NewPasswordField.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Screen from '../../components/Screen.js';
import { Button, EmptyState, TextField } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { isFieldError, setFieldError } from '../../utils/fieldErrors.js';

export default function ChangePasswordScreen({ navigation }) {
  const { auth } = useServices();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const passwordChange = useAction(auth.changePassword, {
    onError: (errorCode) => setFieldError(setError, errorCode),
  });
  const submitForm = handleSubmit((passwords) => passwordChange.runAction(passwords));

  if (passwordChange.isSuccess) {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="check"
          tone="success"
          title="Password changed"
          message="Use it the next time you sign in."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {!isFieldError(passwordChange.errorCode) && <ErrorBanner errorCode={passwordChange.errorCode} />}
      <Button label="Save password" isLoading={passwordChange.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title="Change password" footer={footer}>
      <TextField
        isPassword
        control={control}
        name="currentPassword"
        label="Current password"
        rules={{ required: 'Enter your current password.' }}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} onSubmitEditing={submitForm} />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}
