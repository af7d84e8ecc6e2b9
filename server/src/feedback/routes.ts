import { Type } from 'typebox';
import { LIMITS } from '../../../domain';
import type { RoutePlugin } from '../context';
import { createTaskStarter } from '../http/backgroundTasks';
import { ApiError } from '../http/errors';
import { createRateLimiter } from '../http/rateLimits';
import { StringEnum, UuidSchema } from '../http/schemas';
import { createId } from '../ids';
import { FEEDBACK_CATEGORIES, FeedbackEntity } from './entities';

const FeedbackSchema = Type.Object({
  category: StringEnum(FEEDBACK_CATEGORIES),
  text: Type.String({ minLength: LIMITS.feedbackMinLength, maxLength: LIMITS.feedbackMaxLength }),
});

export const feedbackRoutes: RoutePlugin = async (app, context) => {
  const { config, dataSource, gateways } = context;
  const limiter = createRateLimiter(context, { name: 'feedback-user', points: 20, durationSeconds: 3600 });
  const startTask = createTaskStarter(app);

  app.post(
    '/feedback',
    {
      schema: {
        summary: 'Send feedback',
        body: FeedbackSchema,
        response: { 200: Type.Object({ id: UuidSchema }) },
      },
    },
    async ({ user, body }) => {
      const text = body.text.trim();
      if (text.length < LIMITS.feedbackMinLength) {
        throw new ApiError(
          400,
          'invalid_request',
          `text must have at least ${LIMITS.feedbackMinLength} characters.`,
        );
      }
      await limiter.consume(user.id);
      const id = createId();
      await dataSource.manager.insert(FeedbackEntity, { id, userId: user.id, category: body.category, text });

      const { mailer } = gateways;
      if (mailer && config.SUPPORT_EMAIL) {
        const email = {
          to: config.SUPPORT_EMAIL,
          replyTo: user.email ?? undefined,
          subject: `Sorrel feedback: ${body.category}`,
          text: `From: ${user.displayName} (${user.email ?? user.phone})\nFeedback id: ${id}\n\n${text}\n`,
        };
        startTask(`Mailing feedback ${id}`, () => mailer.send(email));
      }
      return { id };
    },
  );
};
