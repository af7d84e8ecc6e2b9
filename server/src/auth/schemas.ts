import { Type, type Static } from 'typebox';
import { LIMITS } from '../../../domain';
import { DisplayNameSchema, UserSchema } from '../users/schemas';

const EmailSchema = Type.String({ maxLength: 254, description: 'Case and surrounding spaces are ignored.' });
const PasswordSchema = Type.String({ maxLength: LIMITS.passwordMaxLength });
const NewPasswordSchema = Type.String({
  minLength: LIMITS.passwordMinLength,
  maxLength: LIMITS.passwordMaxLength,
});
const CodeSchema = Type.String({ maxLength: 16 });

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

export const MethodsSchema = Type.Object({ phone: Type.Boolean(), passwordReset: Type.Boolean() });

export const PhoneNumberInputSchema = Type.Object({
  phone: Type.String({ maxLength: 64 }),
  region: Type.Optional(
    Type.String({ maxLength: 8, description: 'ISO 3166-1 alpha-2, for a number without a country code.' }),
  ),
});
export type PhoneNumberInput = Static<typeof PhoneNumberInputSchema>;

export const PhoneVerificationSchema = Type.Object({
  ...PhoneNumberInputSchema.properties,
  code: CodeSchema,
  displayName: Type.Optional(DisplayNameSchema),
});
export type PhoneVerification = Static<typeof PhoneVerificationSchema>;

export const PasswordResetRequestSchema = Type.Object({ email: EmailSchema });

export const PasswordResetSchema = Type.Object({
  email: EmailSchema,
  code: CodeSchema,
  password: NewPasswordSchema,
});
export type PasswordReset = Static<typeof PasswordResetSchema>;

export const CodeSentSchema = Type.Object({ resendAfterSeconds: Type.Integer() });

export const PhoneCodeSentSchema = Type.Object({
  ...CodeSentSchema.properties,
  phone: Type.String({ description: 'The number in E.164 format.' }),
  formattedPhone: Type.String({ description: 'The number in international format, for display.' }),
});
