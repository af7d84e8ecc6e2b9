import { RANGE_SOURCE, readRange } from '../../text/numbers';
import { convertLeadingNumberWords } from '../../text/numberWords';

export interface DurationMention {
  /** The lower bound of a range, which is when to check the food. */
  seconds: number;
  start: number;
  end: number;
}

const NUMBER_WORD =
  '(?:twenty|thirty|forty|fifty)(?:[ -]five)?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|fifteen|sixty|ninety';
const DURATION = new RegExp(
  `(?:^|[^\\w.,/])(${RANGE_SOURCE}|(?:${NUMBER_WORD})(?: and a half| (?:or|to) (?:${NUMBER_WORD}))?|half an|an?(?= ))[ -]?(?:more |further |additional )?(hours?|hrs?|h|minutes?|mins?|m(?= |$)|seconds?|secs?)(?![a-z])( and a half)?`,
  'gi',
);
const SECONDS_PER_UNIT = new Map([
  ['h', 3600],
  ['m', 60],
  ['s', 1],
]);

/** Finds the durations in `text`. "1 hour 15 minutes" is one duration. */
export function findDurations(text: string): DurationMention[] {
  const durations: DurationMention[] = [];
  let previousUnitSeconds = 0;
  for (const match of text.matchAll(DURATION)) {
    const [matchedText, countText = '', unit = '', halfSuffix] = match;
    const isArticle = /^an?$/i.test(countText);
    // "a second batch" is not a duration.
    if (isArticle && /^s/i.test(unit)) continue;
    const count = isArticle ? 1 : (readRange(convertLeadingNumberWords(`${countText} `))?.lower ?? 0);
    const unitSeconds = SECONDS_PER_UNIT.get(unit.charAt(0).toLowerCase()) ?? 0;
    const seconds = Math.round((count + (halfSuffix ? 0.5 : 0)) * unitSeconds);
    const start = (match.index ?? 0) + matchedText.indexOf(countText);
    const end = (match.index ?? 0) + matchedText.length;

    const previous = durations.at(-1);
    const separator = previous ? text.slice(previous.end, start) : '';
    if (previous && /^ ?(?:-|–|to|or) ?$/.test(separator)) {
      previous.end = end;
      previousUnitSeconds = 0;
    } else if (previous && /^(?: | and )$/.test(separator) && unitSeconds !== previousUnitSeconds) {
      previous.end = end;
      if (unitSeconds < previousUnitSeconds) previous.seconds += seconds;
    } else if (seconds > 0) {
      durations.push({ seconds, start, end });
      previousUnitSeconds = unitSeconds;
    }
  }
  return durations;
}
