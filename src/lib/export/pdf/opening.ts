import { CATEGORIES } from '../../../constants/categories';
import { counted, formatDuration } from '../../../utils/format';
import { describeCappedNight, describeDifference, goalSentence } from '../../../utils/progressSentences';
import { nightWords, ownFormSentence, targetSentence } from '../../../utils/requirementSentences';
import { goalsOf } from '../../logbook/goals';
import { rangeWords } from '../ranges';
import { flow, gap, grid, text, type Cell, type Content } from './blocks';
import type { Log } from './types';

export const TITLE = 'Supervised driving log';

const LINE_TO_WRITE_ON = '_'.repeat(24);

function fact(label: string, value: string, detail: string, style: 'heading' | 'figure' = 'heading'): Cell {
  return { content: flow(gap(3), text('label', label), text(style, value), text('small', detail), gap(6)) };
}

function particulars({ settings, requirement, days, totals, partial, formats }: Log): Content {
  const suggested = requirement.preset?.mandated === false ? ' (suggested, not mandated)' : '';
  const scope = `${counted(totals.drives, 'drive')}, ${partial ? 'part of the' : 'the whole'} logbook`;
  const facts = [
    fact('Learner', settings.learnerName || LINE_TO_WRITE_ON, ''),
    fact('Requirement', requirement.label, targetSentence(requirement) + suggested),
    fact('Period', rangeWords(days, formats), scope),
  ];
  // The columns line up with the three or four figures below.
  return grid([1, 1, goalsOf(totals, requirement).all.length - 2], [['heavy', facts]]);
}

function figures({ totals, requirement }: Log): Content {
  const facts = goalsOf(totals, requirement).all.map((goal) =>
    fact(CATEGORIES[goal.kind].label, formatDuration(goal.doneMin), goalSentence(goal), 'figure'),
  );
  return grid(
    facts.map(() => 1),
    [['light', facts]],
  );
}

function buildRemarks({ totals, settings, requirement, formats }: Log): Content {
  const difference = describeDifference(totals, requirement);
  const { unchecked } = totals.driven;
  const sentences = [
    difference && `The total is ${difference}.`,
    describeCappedNight(totals),
    unchecked > 0 && `${formatDuration(unchecked)} of the driving is unchecked, and marked U.`,
    `Night is from ${nightWords(settings, formats)}.`,
  ];
  return flow(
    text('cell', sentences.filter(Boolean).join(' ')),
    text('cell', ownFormSentence(requirement.preset) ?? ''),
  );
}

/** The top of the first page: all that a clerk needs at a glance. */
export function buildFirstPageHeader(log: Log): Content {
  return flow(text('title', TITLE), gap(9), particulars(log), figures(log), buildRemarks(log), gap(15));
}

/** The top of each later page, so that a loose one can be placed. */
export function runningHead({ settings, days, formats }: Log): Content {
  const cells: Cell[] = [
    { content: text('label', TITLE) },
    { content: text('label', settings.learnerName) },
    { content: text('label', rangeWords(days, formats)), look: 'right' },
  ];
  return flow(grid([3, 9, 4], [['joined', cells]]), gap(6));
}
