// Repairs what text recognition and the layout of a printed page do to a recipe. Pasted text needs none of it.
import pluralize from 'pluralize';
import { findExactFood, findFood } from '../../catalog';
import { splitLines } from '../../text/lines';
import { parseIngredientLine } from './ingredientLine';
import { readRecipeFacts } from './recipeFacts';
import { endsSentence, isSubheading, readSectionHeading } from './recipeLines';
import { joinWrapped, parseRecipeText, type ParsedRecipeText } from './recipeText';

/** A smaller number on its own line can be a step number. */
const MIN_PAGE_NUMBER = 21;
/** A shorter ingredient line did not reach the margin of even a narrow column. */
const MIN_WRAPPED_LENGTH = 22;

const CHAPTER_NAME =
  /^(?:(?:baking|breads|breakfasts?|brunch|cakes|desserts|dinners?|drinks|fish|lunch(?:es)?|mains|meat|pasta|poultry|puddings|salads|sides|snacks|soups|starters|stews|suppers|vegetables|and|&),? ?)+$/i;
const NUMBERED_HEADER = /^(?:(\d{1,3}) ?([|•·]?) ?(\D*)|(\D+?) ?([|•·]?) ?(\d{1,3}))$/;

// The engine has no fraction characters: it reads ½ as "1/2" or "12". "1%2" can be ½ or 1½, so it stays.
const FRACTION_REPAIRS: [RegExp, string][] = [
  [/\b(\d?2)\/s\b|\b(\d?[12])\/3s\b/g, '$1$2/3'],
  [/\b([1-9])(1\/[2348]|2\/3|3\/4)\b/g, '$1 $2'],
  [
    /\b(1(?=[2348])|2(?=3)|3(?=4))(\d)(?= ?(?:tsp|teaspoon|tablespoon|cup)(?![\w-]| (?:muffin|bundt)))/gi,
    '$1/$2',
  ],
  [/\b([1-9])(1(?=[234])|3(?=4))(\d)(?= ?(?:tsp|teaspoons?|tbsp|tablespoons?|cups?|hours?)\b)/gi, '$1 $2/$3'],
];

function repairCharacters(line: string): string {
  return line
    .replace(/\b0(?=[a-z]{2})/g, 'o')
    .replace(/(\d ?)I(?=bs?\b)/g, '$1l')
    .replace(/\b(with|and|of|the)([a-z]{3,})\b/gi, (word, first, second) =>
      findExactFood(second) && !findExactFood(word) ? `${first} ${second}` : word,
    );
}

/** "12 onion" is half an onion: twelve would be "onions". */
function repairFractionOfPiece(line: string): string {
  if (!/^(?:12|14|34) /.test(line)) return line;
  const { name, unit } = parseIngredientLine(line);
  const isOnePiece = unit === null && findFood(name)?.unit === 'pcs' && pluralize.plural(name) !== name;
  return isOnePiece ? `${line.charAt(0)}/${line.slice(1)}` : line;
}

function repairFractions(line: string): string {
  return repairFractionOfPiece(
    FRACTION_REPAIRS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), line),
  );
}

/** Returns whether `line` is a page number or a running header: "84 SOUPS", "212 | The Family Table". */
function isPageHeader(line: string, index: number, lines: readonly string[]): boolean {
  const isAtEdge = index === 0 || index === lines.length - 1;
  if (isAtEdge && CHAPTER_NAME.test(line)) return true;
  const match = NUMBERED_HEADER.exec(line);
  if (!match || readRecipeFacts(line)) return false;
  const pageNumber = Number(match[1] ?? match[6]);
  const text = match[3] ?? match[4] ?? '';
  if (text === '') return isAtEdge || pageNumber >= MIN_PAGE_NUMBER;
  const hasSeparator = Boolean(match[2] || match[5]);
  if (hasSeparator || (isAtEdge && CHAPTER_NAME.test(text))) return true;
  const isHeaderText = /^[A-Z][A-Z ,&'’]+$/.test(text) && !/^MIN/.test(text) && findFood(text) === null;
  return isHeaderText && pageNumber >= MIN_PAGE_NUMBER;
}

/** Returns whether `line` is the rest of an ingredient that reached the margin. */
function continuesIngredient(previousLine: string, line: string): boolean {
  if (previousLine.length < MIN_WRAPPED_LENGTH || endsSentence(previousLine)) return false;
  if (!/^[a-z]/.test(line) || isSubheading(line) || readSectionHeading(line) || readRecipeFacts(line)) {
    return false;
  }
  const [previous, next] = [parseIngredientLine(previousLine), parseIngredientLine(line)];
  const hasAmount = ({ quantity, unit }: typeof next) => quantity !== null || unit !== null;
  const namesTwoFoods = findFood(previous.name) !== null && findFood(next.name) !== null;
  return hasAmount(previous) && !hasAmount(next) && !namesTwoFoods;
}

/** Like `parseRecipeText`, for the lines that text recognition found on a printed page. */
export function parseScannedPage(text: string): ParsedRecipeText {
  const printedLines = splitLines(text)
    .filter(Boolean)
    .map((line) => repairFractions(repairCharacters(line)))
    .filter((line, index, lines) => !isPageHeader(line, index, lines));
  const lines: string[] = [];
  for (const line of printedLines) {
    lines.push(continuesIngredient(lines.at(-1) ?? '', line) ? joinWrapped(lines.pop() ?? '', line) : line);
  }
  return parseRecipeText(lines.join('\n'));
}
