import type { ResponseEnvelope } from 'ask-sdk-model';
import { Type, type Static } from 'typebox';
import { MAX_SPOKEN_TEXT_LENGTH } from '../commands';

/** Alexa rejects a response whose speech is longer. */
const MAX_SPEECH_LENGTH = 8000;

const SlotSchema = Type.Object({ value: Type.Optional(Type.String({ maxLength: MAX_SPOKEN_TEXT_LENGTH })) });

const IntentSchema = Type.Object({
  name: Type.String(),
  slots: Type.Optional(Type.Object({ item: Type.Optional(SlotSchema), recipe: Type.Optional(SlotSchema) })),
});

/** The fields of Amazon's request envelope that the skill reads. */
export const RequestEnvelopeSchema = Type.Object({
  session: Type.Optional(Type.Object({ new: Type.Boolean() })),
  context: Type.Object({
    System: Type.Object({
      application: Type.Object({ applicationId: Type.String() }),
      user: Type.Optional(Type.Object({ accessToken: Type.Optional(Type.String()) })),
    }),
  }),
  request: Type.Object({
    type: Type.String(),
    requestId: Type.String({ maxLength: 500 }),
    timestamp: Type.String(),
    locale: Type.Optional(Type.String()),
    intent: Type.Optional(IntentSchema),
  }),
});

export type RequestEnvelope = Static<typeof RequestEnvelopeSchema>;
export type Intent = Static<typeof IntentSchema>;

export interface Reply {
  text: string;
  /** Spoken if the user stays silent. A reply without one ends the session. */
  reprompt?: string;
  showsLinkCard?: boolean;
}

export const EMPTY_RESPONSE: ResponseEnvelope = { version: '1.0', response: {} };

export function createResponseEnvelope({ text, reprompt, showsLinkCard }: Reply): ResponseEnvelope {
  return {
    version: '1.0',
    response: {
      outputSpeech: { type: 'PlainText', text: text.slice(0, MAX_SPEECH_LENGTH) },
      ...(reprompt && { reprompt: { outputSpeech: { type: 'PlainText', text: reprompt } } }),
      ...(showsLinkCard && { card: { type: 'LinkAccount' } }),
      shouldEndSession: reprompt === undefined,
    },
  };
}
