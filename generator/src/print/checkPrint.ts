import { applyEdit } from '../design/editDesign';
import type { DesignIssue } from '../design/issue';
import { buildModel } from '../model/buildModel';
import type { Model } from '../model/model';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { findBedProblem } from './bedProblem';
import { findFineDetail } from './fineDetail';
import { findLetterProblem } from './letterProblem';
import { createMarks } from './marks';
import type { PrintCheck } from './printCheck';
import type { Printer } from './printer';
import type { CandidateFix, Problem } from './problem';
import { findStakeProblem } from './stakeProblem';
import { findContrastProblem, findInlayProblem, findReliefProblem } from './visibilityProblems';

/**
 * Returns what may go wrong when `printer` prints `model`. `fonts` is the library that built it: a fix
 * is offered only if the design, rebuilt with it, has lost that warning and gained no other.
 */
export function* checkPrint(model: Model, printer: Printer, fonts: FontLibrary): Task<PrintCheck> {
  const problems = yield* findProblems(model, printer);

  function* clearsProblem(fix: CandidateFix, problemIndex: number): Task<boolean> {
    const result = yield* buildModel(applyEdit(model.params, fix.patch), fonts);
    if (!result.ok || fix.isAcceptable?.(result.model) === false) return false;
    const remainingProblems = yield* findProblems(result.model, printer);
    return remainingProblems.every(
      (problem, index) => !problem || (index !== problemIndex && problems[index]),
    );
  }

  const warnings: DesignIssue[] = [];
  for (const [problemIndex, problem] of problems.entries()) {
    if (!problem) continue;
    const warning: DesignIssue = { field: problem.field, message: problem.message };
    for (const fix of problem.candidateFixes) {
      if (yield* clearsProblem(fix, problemIndex)) {
        warning.fix = { label: fix.label, patch: fix.patch };
        break;
      }
    }
    warnings.push(warning);
  }

  const details = yield* findFineDetail(model.letters, printer.nozzleMm);
  return { warnings, marks: yield* createMarks(details, model.params) };
}

/** Returns one entry for each rule, the most serious first: its problem, or `null` if the model passes. */
function* findProblems(model: Model, printer: Printer): Task<(Problem | null)[]> {
  return [
    findBedProblem(model, printer),
    findInlayProblem(model, printer),
    yield* findLetterProblem(model, printer),
    findStakeProblem(model),
    findReliefProblem(model, printer),
    findContrastProblem(model),
  ];
}
