import { findTemperatures } from '../temperatures';
import type { ApplianceStep, OvenProgram, StepTimer } from '../types';
import { findDurations } from './durations';

type OvenSetting = Pick<ApplianceStep, 'program' | 'tempC'>;

const MAX_TIMER_SECONDS = 12 * 3600;
const MIN_OVEN_CELSIUS = 50;
const MAX_OVEN_CELSIUS = 300;
const CONTEXT_LENGTH = 160;

const NOT_A_TIMER = /\b(?:every|within|(?:keeps?|stored?|lasts?)(?: for)?(?: up to)?|final) $/i;
const ADVANCE_NOTICE = /^ (?:ahead|in advance)\b/i;
const OVEN_WORD = /\b(?:oven|pre-?heat|bake|roast|broil|grill)\b/i;
const ADJUSTMENT = /\b(?:reduce|lower|increase|raise|turn)\b/i;
const OTHER_HEAT_SOURCE =
  /\b(?:air[ -]?fryer|deep[ -]?fr\w+|barbecue|smoker|griddle|sous vide|(?:heat|the) oil to)\b/i;
/** The last of these before a temperature tells whose it is. Group 1 holds the cues of a food's temperature. */
const TEMPERATURE_CUE =
  /\b(?:(internal|thermometer|probe|inside|core|until|at least|registers?|reads?|reach(?:es)?)|oven(?: reaches)?|pre-?heat|bake|roast|reduce|lower|increase|raise)\b/gi;
const OVEN_ACTION =
  /(?:^|[^\w-])(?:(the|a|your|pot) )?(?:bake|roast|broil|grill|continue (?:baking|roasting)|(?:in|into|to) (?:the|a) (?:\S+ ){0,3}oven)\b/gi;

function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

function listTimerSeconds(text: string): number[] {
  return findDurations(text)
    .filter(
      ({ seconds, start, end }) =>
        seconds <= MAX_TIMER_SECONDS &&
        !NOT_A_TIMER.test(getTextBefore(text, start)) &&
        !ADVANCE_NOTICE.test(text.slice(end, end + CONTEXT_LENGTH)),
    )
    .map(({ seconds }) => seconds);
}

export function findTimers(steps: readonly string[]): StepTimer[] {
  return steps.flatMap((step, stepIndex) =>
    listTimerSeconds(step).map((seconds) => ({ stepIndex, seconds })),
  );
}

function splitSentences(step: string): string[] {
  return step.replace(/([.!?]) (?=[A-Z][a-z])/g, '$1\n').split('\n');
}

function getOvenProgram(sentence: string, isFan: boolean): OvenProgram {
  if (/\b(?:grill|broil(?:er)?)\b/i.test(sentence)) return isFan ? 'fan_grill' : 'grill';
  if (/\bbottom heat\b/i.test(sentence)) return 'bottom_heat';
  return isFan ? 'fan' : 'conventional';
}

function isFoodTemperature(sentence: string, index: number): boolean {
  return [...getTextBefore(sentence, index).matchAll(TEMPERATURE_CUE)].at(-1)?.[1] !== undefined;
}

/** Returns the oven settings that `sentence` gives, in order. A food's own temperature is not one. */
function findOvenSettings(sentence: string, isOvenOn: boolean): OvenSetting[] {
  const isAboutOven = OVEN_WORD.test(sentence) || (isOvenOn && ADJUSTMENT.test(sentence));
  if (!isAboutOven || OTHER_HEAT_SOURCE.test(sentence)) return [];
  // In a recipe in Fahrenheit, a grill is a barbecue.
  const namesGrillOnly = /\bgrill\b/i.test(sentence) && !/\boven\b/i.test(sentence);
  const temperatures = findTemperatures(sentence);
  const isFanOven =
    temperatures.length === 1 &&
    /\b(?:(?:fan|convection)(?:-\w+)? oven to|fan on|on convection)\b/i.test(sentence);
  return temperatures
    .filter(({ tempC }) => tempC >= MIN_OVEN_CELSIUS && tempC <= MAX_OVEN_CELSIUS)
    .filter(({ isFahrenheit }) => !(isFahrenheit && namesGrillOnly))
    .filter(({ start }) => !isFoodTemperature(sentence, start))
    .map(({ tempC, isFan }) => ({ program: getOvenProgram(sentence, isFan || isFanOven), tempC }));
}

/** Returns the index at which `sentence` puts food in the oven, or -1. "The roast" is a noun. */
function findOvenActionIndex(sentence: string, setting: OvenSetting): number {
  const isGrillSetting = setting.program === 'grill' || setting.program === 'fan_grill';
  const action = [...sentence.matchAll(OVEN_ACTION)].find(
    ([text, article]) => article === undefined && (isGrillSetting || !/grill|broil/i.test(text)),
  );
  return action?.index ?? -1;
}

/** Returns the first timed use of the oven in each step. A setting holds until a later sentence changes it. */
export function findApplianceSteps(steps: readonly string[]): ApplianceStep[] {
  const applianceSteps: ApplianceStep[] = [];
  let currentSetting: OvenSetting | undefined;
  steps.forEach((step, stepIndex) => {
    const sentences = splitSentences(step);
    sentences.forEach((sentence, sentenceIndex) => {
      const settings = findOvenSettings(sentence, currentSetting !== undefined);
      const setting = settings[0] ?? currentSetting;
      currentSetting = settings.at(-1) ?? currentSetting;
      if (!setting || applianceSteps.at(-1)?.stepIndex === stepIndex) return;

      const actionIndex = findOvenActionIndex(sentence, setting);
      if (actionIndex === -1) return;
      const nextSentence = sentences[sentenceIndex + 1] ?? '';
      const continuation = /^(?:cook|leave (?:it|them) for|about|this)\b/i.test(nextSentence)
        ? nextSentence
        : '';
      const [seconds] = listTimerSeconds(`${sentence.slice(actionIndex)} ${continuation}`);
      if (seconds) applianceSteps.push({ stepIndex, ...setting, minutes: Math.ceil(seconds / 60) });
    });
  });
  return applianceSteps;
}
