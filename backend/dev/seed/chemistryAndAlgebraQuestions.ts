import { buildDragDrop, buildFill, buildMulti, buildSingle, type SeedQuestion } from './questionBuilders.js';

export const CHEMISTRY_QUESTIONS: SeedQuestion[] = [
  buildSingle(
    'What does an element’s atomic number count?',
    ['Neutrons', 'Protons', 'Protons and neutrons', 'Electron shells'],
    1,
    ['Atomic number = number of protons.', 'Protons and neutrons together give the mass number.'],
  ),
  buildMulti(
    'Which of these are noble gases?',
    ['Neon', 'Nitrogen', 'Argon', 'Chlorine'],
    [0, 2],
    ['Noble gases fill group 18.', 'Their outer shells are full, so they rarely react.'],
  ),
  buildFill(
    'At 25 °C a neutral solution has a pH of [[1]].',
    [['7', 'seven', '7.0']],
    [
      'Below 7 is acidic, above 7 alkaline.',
      'At pH 7, hydrogen and hydroxide ions are equally concentrated.',
    ],
  ),
  buildDragDrop(
    'An acid reacts with a metal to give a salt and [[1]], and with an alkali to give a salt and [[2]].',
    ['hydrogen', 'water', 'oxygen', 'ammonia'],
    [0, 1],
    ['Metal gives hydrogen; alkali gives water.', 'The reaction with an alkali is called neutralisation.'],
  ),
  buildSingle(
    'Which bond forms when two atoms share a pair of electrons?',
    ['Ionic', 'Metallic', 'Covalent'],
    2,
    ['Sharing is covalent; transferring is ionic.', 'Covalent bonds usually join non-metal atoms.'],
  ),
  buildSingle(
    'What is the mass of two moles of water, H<sub>2</sub>O?',
    ['18 g', '20 g', '36 g', '44 g'],
    2,
    ['Mass = moles × molar mass.', 'One mole of water has a mass of 18 g.'],
  ),
  buildFill(
    'The chemical symbol of sodium is [[1]], and that of potassium is [[2]].',
    [['Na'], ['K']],
    ['Na from natrium, K from kalium.', 'Both symbols come from the elements’ Latin names.'],
  ),
  buildMulti(
    'Which changes make marble chips react faster with acid?',
    ['Warming the acid', 'Diluting the acid', 'Crushing the chips', 'Using larger chips'],
    [0, 2],
    [
      'More frequent, harder collisions speed a reaction up.',
      'Heat gives particles more energy, and crushing exposes more surface.',
    ],
  ),
];

export const ALGEBRA_QUESTIONS: SeedQuestion[] = [
  buildFill(
    'If $2x + 6 = 14$, then $x$ is [[1]].',
    [['4', 'four']],
    ['Undo the addition, then the multiplication.', 'Subtracting 6 gives $2x = 8$.'],
  ),
  buildMulti(
    'Which values solve $x^2 - 9 = 0$?',
    ['−9', '−3', '3', '9'],
    [1, 2],
    ['A positive number has two square roots.', 'The left side factorises as $(x - 3)(x + 3)$.'],
  ),
  buildSingle('What is the gradient of the line $y = 3x - 5$?', ['−5', '−3', '3', '5'], 2, [
    'In $y = mx + c$, the gradient is $m$.',
    'The constant −5 is where the line crosses the vertical axis.',
  ]),
  buildSingle('Expand $(x + 2)(x + 5)$.', ['$x^2 + 10$', '$x^2 + 7x + 10$', '$x^2 + 10x + 7$'], 1, [
    'Multiply every term by every term.',
    'The middle term is $5x + 2x$.',
  ]),
  buildDragDrop(
    'In $4x^3 + 7$, the coefficient is [[1]], the exponent is [[2]] and the constant is [[3]].',
    ['4', '3', '7', '12'],
    [0, 1, 2],
    ['Coefficient in front, exponent above, constant alone.', 'A constant term contains no variable.'],
  ),
  buildFill(
    'The next term of the sequence 5, 9, 13, 17 is [[1]].',
    [['21']],
    ['An arithmetic sequence has a constant difference.', 'Each term is 4 more than the one before.'],
  ),
  buildSingle('Simplify $\\frac{x^7}{x^2}$.', ['$x^5$', '$x^9$', '$x^{14}$'], 0, [
    'To divide powers, subtract the exponents.',
    'Two of the seven factors cancel.',
  ]),
  buildSingle(
    'Which inequality is equivalent to $-2x > 8$?',
    ['$x > -4$', '$x < -4$', '$x > 4$', '$x < 4$'],
    1,
    ['Dividing by a negative number reverses the sign.', 'Check with $x = -5$, which gives $10 > 8$.'],
  ),
];
