import type { FastifyRequest } from 'fastify';
import type { RoutePlugin } from '../context';
import { createTaskStarter } from '../http/backgroundTasks';
import { ApiError } from '../http/errors';
import { getAddressKey } from '../http/rateLimits';
import { parseEmail } from './emailAccounts';
import { createAuthLimiters } from './limiters';
import { confirmPasswordReset, startPasswordReset } from './passwordReset';
import { formatPhone, logInByPhone, parsePhone, sendSignInCode } from './phoneAccounts';
import {
  CodeSentSchema,
  PasswordResetRequestSchema,
  PasswordResetSchema,
  PhoneCodeSentSchema,
  PhoneNumberInputSchema,
  PhoneVerificationSchema,
  SessionSchema,
} from './schemas';
import { RESEND_DELAY_SECONDS } from './verificationCodes';

function requireGateway<Gateway>(gateway: Gateway | null, variableName: string): Gateway {
  if (gateway === null) throw new ApiError(404, 'method_unavailable', `${variableName} is not set.`);
  return gateway;
}

/** The sign-in methods that send a one-time code: phone sign-in and password reset. */
export const codeRoutes: RoutePlugin = async (app, context) => {
  const limiters = createAuthLimiters(context);
  const startTask = createTaskStarter(app);

  async function limitCodeRequest(request: FastifyRequest, recipient: string): Promise<void> {
    await limiters.codeRequestByAddress.consume(getAddressKey(request));
    await limiters.codeRequestByRecipient.consume(recipient);
  }

  app.post(
    '/auth/phone/request',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: PhoneNumberInputSchema,
        response: { 200: PhoneCodeSentSchema },
      },
    },
    async (request) => {
      const sms = requireGateway(context.gateways.sms, 'SMS_GATEWAY_URL');
      const phone = parsePhone(request.body);
      await limitCodeRequest(request, phone);
      await sendSignInCode(context, sms, phone);
      return { phone, formattedPhone: formatPhone(phone), resendAfterSeconds: RESEND_DELAY_SECONDS };
    },
  );

  app.post(
    '/auth/phone/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with an SMS code',
        body: PhoneVerificationSchema,
        response: { 200: SessionSchema },
      },
    },
    async (request) => {
      await limiters.codeAttemptByAddress.consume(getAddressKey(request));
      return logInByPhone(context, request.body);
    },
  );

  app.post(
    '/auth/password-reset/request',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Email a reset code if the account exists',
        body: PasswordResetRequestSchema,
        response: { 200: CodeSentSchema },
      },
    },
    async (request) => {
      const mailer = requireGateway(context.gateways.mailer, 'SMTP_URL');
      const email = parseEmail(request.body.email);
      await limitCodeRequest(request, email);
      const message = await startPasswordReset(context, email);
      // Waiting for the SMTP server, or reporting its failure, would reveal that the account exists.
      if (message) startTask('Sending a password reset code', () => mailer.send(message));
      return { resendAfterSeconds: RESEND_DELAY_SECONDS };
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Set a new password and end the other sessions',
        body: PasswordResetSchema,
        response: { 200: SessionSchema },
      },
    },
    async (request) => {
      await limiters.codeAttemptByAddress.consume(getAddressKey(request));
      return confirmPasswordReset(context, request.body);
    },
  );
};
