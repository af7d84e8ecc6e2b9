import type { ResponseEnvelope } from 'ask-sdk-model';
import type { EntityManager } from 'typeorm';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/errors';
import { lockUser } from '../../users/readUser';
import { createCommandLimiter, RELINK_TEXT, runCommand } from '../commands';
import { authenticateLink, type VoiceLink } from '../links';
import { createResponseEnvelope, EMPTY_RESPONSE, type Reply, type RequestEnvelope } from './envelopes';
import { translateIntent, WELCOME_REPLY } from './intents';

const RELINK_REPLY: Reply = { text: RELINK_TEXT, showsLinkCard: true };
const RATE_LIMITED_REPLY: Reply = { text: "That's a lot of requests at once. Try again in a minute." };

/** Returns the stored reply to `requestId`, or else stores the result of `createReply` with its changes. */
function replyOnce(
  manager: EntityManager,
  link: VoiceLink,
  requestId: string,
  createReply: (transaction: EntityManager) => Promise<Reply>,
): Promise<Reply> {
  return manager.transaction(async (transaction) => {
    // A concurrent retry waits here until the first request has committed its reply.
    await lockUser(transaction, link.userId);
    const [stored] = await transaction.query<{ reply: Reply }[]>(
      'SELECT reply FROM alexa_replies WHERE "linkId" = $1 AND "requestId" = $2',
      [link.id, requestId],
    );
    if (stored) return stored.reply;

    const reply = await createReply(transaction);
    await transaction.query('INSERT INTO alexa_replies ("linkId", "requestId", reply) VALUES ($1, $2, $3)', [
      link.id,
      requestId,
      reply,
    ]);
    return reply;
  });
}

/** Returns a function that answers a verified request. */
export function createSkill(appContext: AppContext) {
  const { manager } = appContext.dataSource;
  const limiter = createCommandLimiter(appContext);

  async function getReply({ session, context, request }: RequestEnvelope): Promise<Reply> {
    const link = await authenticateLink(manager, 'alexa', context.System.user?.accessToken ?? null);
    if (!request.intent) return link ? WELCOME_REPLY : RELINK_REPLY;

    const translation = translateIntent(request.intent, session?.new ?? true);
    if ('reply' in translation) return translation.reply;
    if (!link) return RELINK_REPLY;

    await limiter.consume(link.userId);
    const defaultUnitSystem = request.locale === 'en-US' ? 'us' : 'metric';
    return replyOnce(manager, link, request.requestId, async (transaction) => ({
      text: await runCommand(transaction, link, translation.command, defaultUnitSystem),
      reprompt: translation.reprompt,
    }));
  }

  return async function answerRequest(envelope: RequestEnvelope): Promise<ResponseEnvelope> {
    if (!['LaunchRequest', 'IntentRequest'].includes(envelope.request.type)) return EMPTY_RESPONSE;
    try {
      return createResponseEnvelope(await getReply(envelope));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'rate_limited')
        return createResponseEnvelope(RATE_LIMITED_REPLY);
      throw error;
    }
  };
}
