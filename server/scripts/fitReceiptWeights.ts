// Prints the values of `WEIGHTS` that fit a file of labelled receipt lines best. See docs/receipts.md.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createExample, fitWeights } from '../src/receipts/evaluation/fitWeights';
import { runProgram, StartupError } from '../src/startup';

await runProgram(async () => {
  const [path] = process.argv.slice(2);
  if (!path) throw new StartupError('Expected one argument: a file of `printed<TAB>label` lines.');
  const text = await readFile(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');

  const examples = text
    .trim()
    .split(/\r?\n/)
    .map((line, index) => {
      const [printed, label] = line.split('\t');
      if (!printed || !label)
        throw new StartupError(`Line ${index + 1} of ${path} is not \`printed<TAB>label\`.`);
      return createExample(printed, label);
    });
  for (const [name, weight] of Object.entries(fitWeights(examples)))
    console.log(`${name}: ${weight.toFixed(2)},`);
});
