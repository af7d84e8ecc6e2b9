import { Type, type Static } from 'typebox';
import { LIMITS } from '../../../domain';
import { DisplayNameSchema, UserSchema } from '../users/schemas';

const EmailSchema = Type.String({ maxLength: 254, description: 'Case and surrounding spaces are ignored.' });
const PasswordSchema = Type.String({ maxLength: 256 });
const NewPasswordSchema = Type.String({ minLength: LIMITS.passwordMinLength, maxLength: 256 });

export const SignUpSchema = Type.Object({
  email: EmailSchema,
  password: NewPasswordSchema,
  displayName: DisplayNameSchema,
});
export type SignUp = Static<typeof SignUpSchema>;

export const CredentialsSchema = Type.Object({ email: EmailSchema, password: PasswordSchema });
export type Credentials = Static<typeof CredentialsSchema>;

export const SessionSchema = Type.Object({ token: Type.String(), user: UserSchema });
export type Session = Static<typeof SessionSchema>;
