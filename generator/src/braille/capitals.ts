import type { Token } from './tokenize';
import {
  CAPITAL_LETTER_INDICATOR,
  CAPITAL_PASSAGE_INDICATOR,
  CAPITAL_WORD_INDICATOR,
  CAPITALS_TERMINATOR,
} from './uebSymbols';

const MIN_PASSAGE_WORD_COUNT = 3;

/** The tokens from `start` up to, but not including, `end`. */
interface TokenRange {
  start: number;
  end: number;
}

/**
 * Finds the runs of three or more words in capitals, each from its first letter to the end of its
 * last word. A word without letters neither counts nor ends a run.
 */
function findPassages(tokens: Token[]): TokenRange[] {
  const runs: TokenRange[][] = [[]];
  let firstCapitalIndex = -1;
  let hasLowercase = false;
  for (let index = 0; index <= tokens.length; index++) {
    if (index < tokens.length && tokens[index].character !== ' ') {
      if (tokens[index].kind === 'lowercase') hasLowercase = true;
      if (tokens[index].kind === 'uppercase' && firstCapitalIndex === -1) firstCapitalIndex = index;
      continue;
    }
    if (hasLowercase) runs.push([]);
    else if (firstCapitalIndex !== -1) runs[runs.length - 1].push({ start: firstCapitalIndex, end: index });
    firstCapitalIndex = -1;
    hasLowercase = false;
  }
  return runs
    .filter((words) => words.length >= MIN_PASSAGE_WORD_COUNT)
    .map((words) => ({ start: words[0].start, end: words[words.length - 1].end }));
}

/** Returns the capitals indicator, or '', that precedes each of `tokens`, and one more for the line's end. */
export function findCapitalIndicators(tokens: Token[]): string[] {
  const indicators = new Array<string>(tokens.length + 1).fill('');
  const passages = findPassages(tokens);
  for (let start = 0; start < tokens.length; start++) {
    if (tokens[start].kind !== 'uppercase') continue;

    const passage = passages.find((candidate) => candidate.start === start);
    let end = passage?.end ?? start + 1;
    if (passage) {
      indicators[start] = CAPITAL_PASSAGE_INDICATOR;
      indicators[end] = CAPITALS_TERMINATOR;
    } else {
      while (tokens[end]?.kind === 'uppercase') end++;
      const isWord = end - start > 1;
      indicators[start] = isWord ? CAPITAL_WORD_INDICATOR : CAPITAL_LETTER_INDICATOR;
      // Any symbol but a letter ends a capitalised word by itself.
      if (isWord && tokens[end]?.kind === 'lowercase') indicators[end] = CAPITALS_TERMINATOR;
    }
    start = end;
  }
  return indicators;
}
