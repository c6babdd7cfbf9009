import type { Correction } from '../../src/modules/sheets/correctionSchemas.js';
import { getLineCenter } from '../pageSamples.js';

export const ALGEBRA_QUESTIONS = [
  '1. Simplify 3(x + 4) - 2x.  (4 marks)',
  '2. Factorise 6x + 9.  (4 marks)',
  '3. Solve 2x + 6 = 14.  (4 marks)',
  '4. Solve x^2 - 9 = 0.  (5 marks)',
  '5. Solve x + y = 10 and x - y = 4.  (8 marks)',
];

export const ALGEBRA_MAX_MARKS = [4, 4, 4, 5, 8];

export const CHEMISTRY_QUESTIONS = [
  '1. Balance: H2 + O2 -> H2O.  (5 marks)',
  '2. Explain why sodium chloride conducts when molten.  (5 marks)',
  '3. Describe a titration of an acid against an alkali.  (10 marks)',
];

export const CHEMISTRY_MAX_MARKS = [5, 5, 10];

export const ANSWER_PAGES = [
  [
    '1.  3(x + 4) − 2x',
    '     = 3x + 12 − 2x = x + 12',
    '',
    '2.  6x + 9 = 3(2x + 3)',
    '',
    '3.  2x + 6 = 14',
    '     2x = 8, so x = 4',
    '',
    '4.  x² − 9 = 0',
    '     x² = 9, so x = 3',
  ],
  ['5.  x + y = 10', '     x − y = 4', '     Add: 2x = 14, so x = 7', '     y = 10 − 7 = 4'],
];

export const ANSWER_MARKUPS: Correction['pageMarkups'] = [
  {
    quarterTurns: 0,
    annotations: [
      { kind: 'tick', x: 0.85, y: getLineCenter(1) },
      { kind: 'tick', x: 0.85, y: getLineCenter(3) },
      { kind: 'tick', x: 0.85, y: getLineCenter(6) },
      { kind: 'cross', x: 0.85, y: getLineCenter(9) },
      { kind: 'note', x: 0.3, y: getLineCenter(11), text: 'Also x = −3' },
    ],
  },
  {
    quarterTurns: 0,
    annotations: [
      { kind: 'tick', x: 0.85, y: getLineCenter(2) },
      {
        kind: 'pen',
        points: [0.19, 0.36, 0.53].map((x, index) => ({ x, y: getLineCenter(3.4) + (index % 2) * 0.004 })),
      },
      { kind: 'note', x: 0.3, y: getLineCenter(4), text: 'Right method. 10 − 7 is 3.' },
    ],
  },
];
