import type { Arc, Lattice } from '../spelling/lattice';
import { BOUNDARY, type Word } from '../words';
import type { LanguageModel } from './languageModel';

/** The number of paths, each with another last word, that are kept at a position. */
const BEAM_WIDTH = 3;

/** A sequence of arcs that covers a line. */
export interface Path {
  arcs: Arc[];
  /** The sum of the spelling costs and the language model's costs. */
  cost: number;
}

interface Step {
  word: Word;
  cost: number;
  arc?: Arc;
  previous?: Step;
}

/** Returns the cheapest way to continue one of `steps` with `word`. */
function findCheapestStep(steps: readonly Step[], word: Word, model: LanguageModel): Step {
  const probability = model.getProbability(word);
  const next: Step = { word, cost: Infinity };
  for (const step of steps) {
    const cost = step.cost + model.getCost(step.word, word, probability);
    if (cost >= next.cost) continue;
    next.cost = cost;
    next.previous = step;
  }
  return next;
}

function addToBeam(beam: Step[], step: Step): void {
  const sameIndex = beam.findIndex(({ word }) => word === step.word);
  const replacedIndex = sameIndex >= 0 ? sameIndex : Math.min(beam.length, BEAM_WIDTH - 1);
  if ((beam[replacedIndex]?.cost ?? Infinity) <= step.cost) return;
  beam[replacedIndex] = step;
  beam.sort((first, second) => first.cost - second.cost);
}

/** Returns the cheapest path through `lattice` under `model`, by a Viterbi beam search. */
export function findCheapestPath({ arcs, length }: Lattice, model: LanguageModel): Path {
  const beams: Step[][] = Array.from({ length: length + 1 }, () => []);
  beams[0] = [{ word: BOUNDARY, cost: 0 }];
  for (const arc of arcs) {
    let steps = beams[arc.start] ?? [];
    for (const word of arc.words) steps = [findCheapestStep(steps, word, model)];
    for (const step of steps) {
      step.cost += arc.cost;
      step.arc = arc;
      addToBeam(beams[arc.end] ?? [], step);
    }
  }

  const lastStep = findCheapestStep(beams[length] ?? [], BOUNDARY, model);
  const pathArcs: Arc[] = [];
  for (let step = lastStep.previous; step; step = step.previous) if (step.arc) pathArcs.unshift(step.arc);
  return { arcs: pathArcs, cost: lastStep.cost };
}
