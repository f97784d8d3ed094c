import { TextField } from '../ui/index.js';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const TOO_SHORT_TEXT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

const RULES = {
  required: TOO_SHORT_TEXT,
  minLength: { value: MIN_PASSWORD_LENGTH, message: TOO_SHORT_TEXT },
  maxLength: { value: MAX_PASSWORD_LENGTH, message: `Use at most ${MAX_PASSWORD_LENGTH} characters.` },
};

/** The form field `newPassword`. */
export default function NewPasswordField(fieldProps) {
  return (
    <TextField
      isPassword
      name="newPassword"
      label="New password"
      hint={`${MIN_PASSWORD_LENGTH} characters or more`}
      rules={RULES}
      autoComplete="new-password"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
