import { useForm } from 'react-hook-form';

import AuthSubmitButton from '../../components/auth/AuthSubmitButton.js';
import NewPasswordField from '../../components/auth/NewPasswordField.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import Screen from '../../components/Screen.js';
import { AppText, Banner, Button, EmptyState, TextField } from '../../components/ui/index.js';
import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useServices } from '../../hooks/useServices.js';
import { isFieldError, setFieldError } from '../../utils/fieldErrors.js';

const CODE_RULES = {
  validate: (code) => /^\s*(\d\s*){6}$/.test(code) || 'Enter the 6 digits from the e-mail.',
};

export default function ResetPasswordScreen({ navigation, route }) {
  const { username } = route.params;
  const { auth } = useServices();
  const { isOffline } = useConnectivity();
  const { control, clearErrors, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '', newPassword: '' },
  });

  const codeRequest = useAction(auth.requestPasswordReset);
  const passwordReset = useAction(auth.confirmPasswordReset, {
    onError: (errorCode) => setFieldError(setError, errorCode),
  });
  const submitForm = handleSubmit((values) => passwordReset.runAction({ username, ...values }));

  function resendCode() {
    passwordReset.clearError();
    clearErrors('code');
    codeRequest.runAction({ username });
  }

  if (passwordReset.isSuccess) {
    return (
      <Screen
        footer={
          <Button label="Back to sign-in" onPress={() => navigation.popTo(ROUTES.SIGN_IN, { username })} />
        }
      >
        <EmptyState
          icon="check"
          tone="success"
          title="Password set"
          message="Sign in with your new password."
        />
      </Screen>
    );
  }

  const footer = (
    <AuthSubmitButton
      label="Set password"
      errorCode={
        isFieldError(passwordReset.errorCode) ? null : (passwordReset.errorCode ?? codeRequest.errorCode)
      }
      isLoading={passwordReset.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen title="Set a password" footer={footer}>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        Enter the code that we e-mailed for <AppText variant="row">{username}</AppText>. It works for 15
        minutes.
      </AppText>
      <TextField
        control={control}
        name="code"
        label="6-digit code"
        rules={CODE_RULES}
        autoComplete="one-time-code"
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} onSubmitEditing={submitForm} />
      {codeRequest.isSuccess && <Banner tone="success" title="New code requested. Check your e-mail." />}
      <Button
        variant="text"
        size="small"
        label="Send a new code"
        isDisabled={isOffline}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}
