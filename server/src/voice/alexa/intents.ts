import type { VoiceCommand } from '../commands';
import type { Intent, Reply } from './envelopes';

const COOKING_REPROMPT =
  'Say next, previous or repeat. Or take your time, and ask Sorrel Kitchen for the next step later.';
const GENERAL_REPROMPT = 'What would you like to do?';

export const WELCOME_REPLY: Reply = {
  text: `Welcome to Sorrel. You can add something to your list, or ask what's for dinner. ${GENERAL_REPROMPT}`,
  reprompt: GENERAL_REPROMPT,
};

const HELP_REPLY: Reply = {
  text:
    "You can say add milk, remove bread, read my list, what's for dinner, or cook and the name of a recipe. " +
    `While cooking, say ingredients, next, previous or repeat. ${GENERAL_REPROMPT}`,
  reprompt: GENERAL_REPROMPT,
};

const FALLBACK_REPLY: Reply = {
  text: `Sorry, I can't help with that. Say help to hear what I can do. ${GENERAL_REPROMPT}`,
  reprompt: GENERAL_REPROMPT,
};

/** A command and the reprompt that follows its answer, or a reply that needs no command. */
export type Translation = { command: VoiceCommand; reprompt?: string } | { reply: Reply };

function askQuestion(question: string): Translation {
  return { reply: { text: question, reprompt: question } };
}

/** Translates an intent of the interaction model. A list command ends the session only if it also began it. */
export function translateIntent({ name, slots }: Intent, isNewSession: boolean): Translation {
  const item = slots?.item?.value;
  const title = slots?.recipe?.value;
  const listReprompt = isNewSession ? undefined : 'Anything else?';

  switch (name) {
    case 'AddItemIntent':
      if (!item) return askQuestion('What shall I add? Say, for example, add milk.');
      return { command: { intent: 'add', item }, reprompt: listReprompt };
    case 'RemoveItemIntent':
      if (!item) return askQuestion('What shall I remove? Say, for example, remove milk.');
      return { command: { intent: 'remove', item }, reprompt: listReprompt };
    case 'ReadListIntent':
      return { command: { intent: 'readList' }, reprompt: listReprompt };
    case 'ReadDinnerIntent':
      return { command: { intent: 'readDinner' }, reprompt: GENERAL_REPROMPT };
    case 'StartDinnerIntent':
      return { command: { intent: 'startDinner' }, reprompt: COOKING_REPROMPT };
    case 'StartRecipeIntent':
      if (!title) return askQuestion('Which recipe? Say cook and its name.');
      return { command: { intent: 'startRecipe', title }, reprompt: COOKING_REPROMPT };
    case 'ReadIngredientsIntent':
      return { command: { intent: 'readIngredients' }, reprompt: COOKING_REPROMPT };
    case 'AMAZON.NextIntent':
      return { command: { intent: 'next' }, reprompt: COOKING_REPROMPT };
    case 'AMAZON.PreviousIntent':
      return { command: { intent: 'previous' }, reprompt: COOKING_REPROMPT };
    case 'AMAZON.RepeatIntent':
      return { command: { intent: 'repeat' }, reprompt: COOKING_REPROMPT };
    case 'AMAZON.HelpIntent':
      return { reply: HELP_REPLY };
    case 'AMAZON.StopIntent':
    case 'AMAZON.CancelIntent':
    case 'AMAZON.NavigateHomeIntent':
      return { reply: { text: 'Goodbye.' } };
    default:
      return { reply: FALLBACK_REPLY };
  }
}
