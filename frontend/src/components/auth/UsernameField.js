import { TextField } from '../ui/index.js';

const RULES = { validate: (username) => username.trim() !== '' || 'Enter your username or e-mail.' };

/** The form field `username`. */
export default function UsernameField(fieldProps) {
  return (
    <TextField
      name="username"
      label="Username or e-mail"
      rules={RULES}
      autoComplete="username"
      inputMode="email"
      {...fieldProps}
    />
  );
}
