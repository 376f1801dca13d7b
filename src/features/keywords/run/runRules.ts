// How a run's record changes, and what work it still needs. `KeywordRuns` does that work.
import { phraseKey } from '@/domain/input/phrase';
import type { EntryOf } from '@/domain/model/history';
import {
  type Idea,
  type KeywordRun,
  needsScoring,
  type Outcome,
  type SearchScope,
  unscoredRow,
  withOutcome,
} from '@/domain/model/keywordRun';
import type { Draft } from '@/store/newEntry';
import { uniqueBy } from '@/utils/collections';

import type { FoundIdeas } from '../ideas/findIdeas';
import { type RunRequest, textOf } from '../ideas/runRequest';
import { signatureOf } from '../ideas/signature';

const VARIATIONS_SCORED = 10;
const PHRASES_IN_TITLE = 2;

export const NO_IDEAS: FoundIdeas = { supported: [], others: [], variations: [] };

/** `rest` is all that the run lacks, `ideas` only its list of ideas, and `model` another try at the model too. */
export type Goal = 'rest' | 'ideas' | 'model';

export interface Work {
  phrases: string[];
  findsIdeas: boolean;
}

export function goalOf({ mode }: RunRequest): Goal {
  return mode === 'choose' ? 'ideas' : 'rest';
}

/** Both the cost that is stated and the work that is done come from this, so they cannot disagree. */
export function workLeft(run: KeywordRun, goal: Goal): Work {
  const findsIdeas = !run.expanded || (goal === 'model' && run.modelFailed);
  const wanted = run.rows.filter((row) => {
    // Ideas are mined from the seed's own results.
    if (row.origin === 'seed') return findsIdeas || needsScoring(row);
    // Variations that the model is about to replace are not worth a search.
    return goal !== 'ideas' && needsScoring(row) && !(goal === 'model' && row.origin === 'variation');
  });
  return { phrases: wanted.map(({ phrase }) => phrase), findsIdeas };
}

export function draftRun(request: RunRequest, scope: SearchScope): Draft<EntryOf<'keywords'>> {
  const { mode, phrases } = request;
  const isList = mode === 'list';
  const rows = phrases.map((phrase) => unscoredRow({ phrase, origin: isList ? 'typed' : 'seed' }));
  const unnamed = phrases.length - PHRASES_IN_TITLE;
  return {
    tool: 'keywords',
    input: textOf(request),
    title: phrases.slice(0, PHRASES_IN_TITLE).join(', ') + (unnamed > 0 ? ` and ${unnamed} more` : ''),
    sample: scope.source === 'sample',
    output: { ...scope, mode, rows, expanded: isList, modelFailed: false, moreIdeas: [] },
  };
}

/** A seed's run, as asked for again by Enter or by Choose phrases. */
export function inMode(run: KeywordRun, mode: KeywordRun['mode']): KeywordRun {
  return run.mode === mode || (mode === 'choose' && run.expanded) ? run : { ...run, mode, expanded: false };
}

export function lacksPhrase({ rows }: KeywordRun, phrase: string): boolean {
  return !rows.some((row) => phraseKey(row.phrase) === phraseKey(phrase));
}

/** Lists ideas to be scored and others to be offered. None is offered that a row already covers. */
export function withIdeas(
  run: KeywordRun,
  toScore: readonly Idea[],
  toOffer: readonly Idea[] = [],
): KeywordRun {
  const rows = uniqueBy([...run.rows, ...toScore.map(unscoredRow)], ({ phrase }) => phraseKey(phrase));
  const distinct = uniqueBy([...rows, ...toOffer, ...run.moreIdeas], ({ phrase }) => signatureOf(phrase));
  return { ...run, rows, moreIdeas: distinct.filter((idea) => !rows.some((row) => row === idea)) };
}

export interface Sources {
  mined: FoundIdeas;
  /** Null with no model. */
  model: Idea[] | 'failed' | null;
}

/** Picks the phrases that are worth a search, unless the creator is to, and offers the rest. */
export function expanded(run: KeywordRun, { mined, model }: Sources, phraseCount: number): KeywordRun {
  const modelFailed = model === 'failed';
  const worthScoring = modelFailed
    ? mined.variations.slice(0, VARIATIONS_SCORED)
    : (model ?? mined.supported);
  const offered = [
    ...mined.supported,
    ...worthScoring,
    ...mined.others,
    ...(modelFailed ? mined.variations : []),
  ];
  const base = { ...run, expanded: true, modelFailed };
  if (run.mode === 'choose') return withIdeas(base, [], offered);
  const kept = run.modelFailed && !modelFailed ? withoutUnpaidVariations(base) : base;
  return withIdeas(kept, worthScoring.slice(0, phraseCount), offered);
}

function withoutUnpaidVariations(run: KeywordRun): KeywordRun {
  return { ...run, rows: run.rows.filter((row) => row.origin !== 'variation' || row.evidence) };
}

/** For a run that found the network down: unless a variation got through, that is why its model failed too. */
export function withModelExcused(run: KeywordRun): KeywordRun {
  const paid = withoutUnpaidVariations(run);
  const isExcused = run.modelFailed && !paid.rows.some(({ origin }) => origin === 'variation');
  return isExcused ? { ...paid, expanded: false, modelFailed: false } : run;
}

export function withOutcomes(run: KeywordRun, outcomes: readonly Outcome[]): KeywordRun {
  const rows = run.rows.map((row) => {
    const outcome = outcomes.find(({ phrase }) => phrase === row.phrase);
    return outcome ? withOutcome(row, outcome) : row;
  });
  return { ...run, rows };
}

/** A run that failed before it had anything to show is not. */
export function isWorthKeeping(run: KeywordRun): boolean {
  return run.expanded || run.rows.some((row) => row.evidence);
}
