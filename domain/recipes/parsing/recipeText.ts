import { capitalizeName } from '../../names';
import { removeListMarker, splitLines } from '../../text/lines';
import { getTotalMinutes, readRecipeFacts, type RecipeFacts } from './recipeFacts';
import {
  endsSentence,
  isIngredient,
  isInstruction,
  isSubheading,
  readSectionHeading,
  removeStepNumber,
  startsWithVerb,
  type Section,
} from './recipeLines';

export interface ParsedRecipeText {
  /** Empty if the text starts with the ingredients or the steps. */
  title: string;
  description: string;
  servings: number | null;
  totalMinutes: number | null;
  ingredientLines: string[];
  steps: string[];
}

const MAX_TITLE_LENGTH = 100;
/** A shorter line ended by choice, not at the page's margin. */
const MIN_WRAPPED_LENGTH = 35;
const UNFINISHED_ENDING =
  /(?:[,(]|\p{L}-| (?:and|or|of|the|a|an|into|in|to|with|for|until|plus|finely|thinly|roughly))$/u;

/** Can also end a complete ingredient: "chicken thighs, bone in". */
const AMBIGUOUS_ENDING = /(?:,|\b(?:bones?|stones?|seeds|left) in)$/;

function removeMarkdown(line: string): string {
  return line
    .replace(/^#{1,6} ?/, '')
    .replaceAll('**', '')
    .trim();
}

function isUnfinished(line: string): boolean {
  return UNFINISHED_ENDING.test(line.slice(-12)) || line.lastIndexOf('(') > line.lastIndexOf(')');
}

/** Joins a wrapped line to the text before it, mending a word that was hyphenated at the margin. */
export function joinWrapped(text: string, line: string): string {
  return /[a-z]-$/.test(text.slice(-2)) && /^[a-z]/.test(line)
    ? text.slice(0, -1) + line
    : `${text} ${line}`.trim();
}

/** Infers the section of a line in a recipe that lacks the heading for it. */
function inferSection(
  line: string,
  current: Section,
  headedSections: Set<Section>,
  previousLine: string,
): Section {
  if (current === 'introduction' && !headedSections.has('ingredients')) {
    if (isSubheading(line) || (isIngredient(line) && !isUnfinished(previousLine))) return 'ingredients';
  }
  const canStartSteps =
    current === 'ingredients' && !headedSections.has('steps') && !isUnfinished(previousLine);
  return canStartSteps && isInstruction(line) ? 'steps' : current;
}

function isTitle(line: string): boolean {
  // A title may begin with a number ("15 minute pasta"), but an ingredient has a measure or a bullet.
  const isAmount =
    isIngredient(line) &&
    /^(?:[^\p{L}\d"“]|\d(?!\d*[ -](?:minute|min|hour|ingredient|bean|cheese|layer)))/iu.test(line);
  return line.length <= MAX_TITLE_LENGTH && !isAmount && !isSubheading(line);
}

/** A printed title can take two lines. */
function continuesTitle(title: string, line: string): boolean {
  const isUppercase = (text: string) => /\p{Lu}/u.test(text) && text === text.toUpperCase();
  const isWrapped = isUnfinished(title.toLowerCase()) || (isUppercase(title) && isUppercase(line));
  return isWrapped && isTitle(`${title} ${line}`) && !isSubheading(line) && !/^\d/.test(line);
}

function splitSections(lines: readonly string[]) {
  const sections: Record<Section, string[]> = { introduction: [], ingredients: [], steps: [], notes: [] };
  const headedSections = new Set(
    lines.flatMap((line) => (readRecipeFacts(line) ? [] : (readSectionHeading(line)?.section ?? []))),
  );
  let facts: RecipeFacts = {};
  let title = '';
  let section: Section = 'introduction';

  for (const [lineIndex, line] of lines.entries()) {
    const previousLine = lines[lineIndex - 1];
    const heading = readSectionHeading(line);
    // Among the steps, "Bake 20 minutes" is an instruction and not the cooking time.
    const isStep: boolean = section !== 'introduction' && startsWithVerb(line) && !/:|\btime\b/i.test(line);
    const lineFacts: RecipeFacts | null = isStep ? null : readRecipeFacts(line);
    if (lineFacts) {
      facts = { ...lineFacts, ...facts };
    } else if (heading?.section === 'notes') {
      // A note with its text on the same line interrupts a section without ending it.
      if (heading.rest === '') section = 'notes';
      sections.notes.push('', heading.rest === '' ? `${line.replace(/:$/, '')}:` : line);
    } else if (heading) {
      section = heading.section;
      sections[section].push(...(section === 'ingredients' ? heading.rest.split(', ') : [heading.rest]));
    } else if (line === '') {
      sections[section].push(line);
    } else if (
      section === 'introduction' &&
      title === '' &&
      !sections.introduction.some(Boolean) &&
      isTitle(line)
    ) {
      title = line;
    } else if (section === 'introduction' && title === previousLine && continuesTitle(title, line)) {
      title = `${title} ${line}`;
    } else {
      section = inferSection(line, section, headedSections, sections[section].at(-1) ?? '');
      sections[section].push(line);
    }
  }
  return { title, facts, sections };
}

function groupIngredientLines(lines: readonly string[]): string[] {
  const ingredientLines: string[] = [];
  let previousLine = '';
  for (const line of lines) {
    const text = removeListMarker(line);
    const isNewItem = text !== line || (AMBIGUOUS_ENDING.test(previousLine) && isIngredient(line));
    const isWrapped =
      previousLine !== '' && !isNewItem && (isUnfinished(previousLine) || line.startsWith('('));
    const isContent = /[\p{L}\p{N}]/u.test(text) && !isSubheading(text);
    if (isContent) ingredientLines.push(isWrapped ? joinWrapped(ingredientLines.pop() ?? '', text) : text);
    previousLine = isContent ? text : '';
  }
  return ingredientLines;
}

function continuesParagraph(previousLine: string, line: string): boolean {
  if (previousLine === '' || endsSentence(previousLine) || removeListMarker(line) !== line) return false;
  const startsNewSentence = /^[A-Z]/.test(line) && startsWithVerb(line);
  return isUnfinished(previousLine) || (previousLine.length >= MIN_WRAPPED_LENGTH && !startsNewSentence);
}

/** The number that the next step would have marks a step whatever its first word: "2 Tuck in the chicken". */
function removeBareNumber(line: string, stepNumber: number): string | null {
  return new RegExp(`^${stepNumber} ([A-Z].*)`).exec(line)?.[1] ?? null;
}

/** Groups lines into steps by their numbers or, without numbers, by sentence ends. */
function groupSteps(lines: readonly string[]): string[] {
  const steps: string[] = [];
  let isInNumberedStep = false;
  let subheading = '';
  let previousLine = '';
  for (const line of lines) {
    // A wrapped sentence can end in a number: "gas mark" / "6. Grease a tin".
    const numberedText =
      isUnfinished(previousLine) || / (?:gas|mark)$/i.test(previousLine)
        ? null
        : (removeStepNumber(line) ?? removeBareNumber(line, steps.length + 1));
    if (isSubheading(line) && !continuesParagraph(previousLine, line)) {
      subheading = `${line.replace(/:$/, '')}: `;
      isInNumberedStep = false;
    } else if (line !== '') {
      const isContinuation =
        numberedText === null && (isInNumberedStep || continuesParagraph(previousLine, line));
      if (isContinuation) steps.push(joinWrapped(steps.pop() ?? '', line));
      else steps.push(subheading + (numberedText ?? removeListMarker(line)));
      isInNumberedStep ||= numberedText !== null;
      subheading = '';
    }
    previousLine = line;
  }
  return steps.map((step) => step.replace(/ {2}/g, ' ').trim()).filter(Boolean);
}

function joinParagraphs(lines: readonly string[]): string {
  return lines
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.split('\n').reduce(joinWrapped, ''))
    .filter(Boolean)
    .join('\n\n');
}

/** Splits a pasted or photographed recipe into its parts, for review. Notes are appended to the description. */
export function parseRecipeText(text: string): ParsedRecipeText {
  const { title, facts, sections } = splitSections(splitLines(text).map(removeMarkdown));
  return {
    title: title === title.toUpperCase() ? capitalizeName(title.toLowerCase()) : title,
    description: joinParagraphs([...sections.introduction, ...sections.notes]),
    servings: facts.servings || null,
    totalMinutes: getTotalMinutes(facts),
    ingredientLines: groupIngredientLines(sections.ingredients),
    steps: groupSteps(sections.steps),
  };
}
