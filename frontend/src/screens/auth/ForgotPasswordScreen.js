import { useForm } from 'react-hook-form';

import AuthSubmitButton from '../../components/auth/AuthSubmitButton.js';
import UsernameField from '../../components/auth/UsernameField.js';
import Screen from '../../components/Screen.js';
import { AppText, Button } from '../../components/ui/index.js';
import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { username: route.params.username } });

  function openCodeStep({ username }) {
    navigation.navigate(ROUTES.RESET_PASSWORD, { username: username.trim() });
  }

  const codeRequest = useAction(async (values) => {
    await auth.requestPasswordReset(values);
    openCodeStep(values);
  });
  const submitForm = handleSubmit(codeRequest.runAction);

  const footer = (
    <AuthSubmitButton
      label="Send code"
      errorCode={codeRequest.errorCode}
      isLoading={codeRequest.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen title="Forgot password" footer={footer}>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        We will e-mail you a code for setting a new password. If your account has no e-mail address, ask
        dispatch for a new password.
      </AppText>
      <UsernameField control={control} returnKeyType="send" onSubmitEditing={submitForm} />
      <Button
        variant="text"
        size="small"
        label="I already have a code"
        onPress={handleSubmit(openCodeStep)}
      />
    </Screen>
  );
}
