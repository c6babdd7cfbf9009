import type { LessonSection } from '../../src/modules/lessons/tables.js';
import type { SeedDiagrams } from './diagrams.js';
import type { SeedTopicName } from './seedContext.js';

type SeedLesson = { title: string; topicName: SeedTopicName; sections: Omit<LessonSection, 'id'>[] };

const { raw } = String;

export function listSeedLessons(diagrams: SeedDiagrams): SeedLesson[] {
  return [
    {
      title: 'The mole: counting by weighing',
      topicName: 'Chemistry',
      sections: [
        {
          title: 'Why chemists count in moles',
          body: raw`Atoms react in whole-number ratios, but they are far too small to count. So we count them in batches. One **mole** is $6.02 \times 10^{23}$ particles, a number chosen so that a mole of carbon-12 weighs 12 g.

The mass of one mole is the **molar mass**, $M$. Add up the relative atomic masses in the formula: for H<sub>2</sub>O that is $2 \times 1 + 16 = 18$ grams per mole.

$$n = \frac{m}{M}$$

Here $n$ is the amount in moles and $m$ is the mass in grams.`,
        },
        {
          title: 'Reacting masses in three steps',
          body: raw`What mass of water forms when 8 g of methane burns?

$$\ce{CH4 + 2O2 -> CO2 + 2H2O}$$

1. **Mass to moles.** Methane has $M = 16$, so $n = 8 \div 16 = 0.5$ mol.
2. **Use the ratio.** Each CH<sub>4</sub> gives two H<sub>2</sub>O, so 1 mol of water forms.
3. **Moles to mass.** $m = 1 \times 18 = 18$ g.

> The numbers in an equation compare **moles**, never grams.`,
        },
      ],
    },
    {
      title: 'Predicting inheritance with Punnett squares',
      topicName: 'Genetics',
      sections: [
        {
          title: 'The words you need',
          body: `You carry two copies of each gene, one from each parent. Different versions of a gene are called **alleles**.

- A **dominant** allele shows with one copy. It gets a capital letter.
- A **recessive** allele shows only with two copies.
- Your **genotype** is the pair you carry. Your **phenotype** is what shows.`,
        },
        {
          title: 'Crossing two carriers',
          body: raw`In pea plants, tall (T) is dominant over short (t). Each Tt parent passes on one allele at random. Write one parent's alleles along the top and the other's down the side.

| Parent | T | t |
| --- | --- | --- |
| **T** | TT | Tt |
| **t** | Tt | tt |

Three of the four boxes hold a T, so the expected ratio is **3 tall to 1 short**.

$$P(tt) = \frac{1}{2} \times \frac{1}{2} = \frac{1}{4}$$

> Chance has no memory. After three tall seedlings, the fourth still has a one in four chance of being short.`,
        },
      ],
    },
    {
      title: 'Three ways to solve a quadratic',
      topicName: 'Algebra',
      sections: [
        {
          title: 'Read the graph',
          body: raw`A quadratic equation has the form $ax^2 + bx + c = 0$. Its solutions, or **roots**, are where the curve $y = ax^2 + bx + c$ meets the horizontal axis.

${diagrams.parabola}

This is $y = x^2 - 2x - 3$. The roots are $x = -1$ and $x = 3$, and the lowest point lies halfway between them.`,
        },
        {
          title: 'Factorise',
          body: raw`When $a = 1$, look for two numbers that multiply to $c$ and add to $b$. For our curve they are $1$ and $-3$:

$$(x + 1)(x - 3) = 0$$

A product is zero only when one of its factors is zero, which gives the same two roots.

> Never divide both sides by $x$. In $x^2 = 5x$ that loses the root $x = 0$.`,
        },
        {
          title: 'Use the formula',
          body: raw`The formula works even when nothing factorises:

$$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$

The part under the root, the **discriminant**, tells you what to expect.

| $b^2 - 4ac$ | Real roots |
| --- | --- |
| Positive | Two |
| Zero | One |
| Negative | None |

Check by substituting each root into the original equation.`,
        },
      ],
    },
    {
      title: 'What limits photosynthesis?',
      topicName: 'Photosynthesis',
      sections: [
        {
          title: 'The reaction',
          body: raw`Chlorophyll absorbs light, and the plant uses that energy to build glucose from carbon dioxide and water.

$$\ce{6CO2 + 6H2O -> C6H12O6 + 6O2}$$

The glucose is respired, stored as starch or built into cellulose. Most of a tree's dry mass came out of the air.`,
        },
        {
          title: 'Limiting factors',
          body: raw`The rate is set by whatever is in shortest supply: light, CO<sub>2</sub> or warmth.

${diagrams.rateGraph}

- Where a curve **rises**, light is the limit. More light gives a faster rate.
- Where it is **flat**, something else is. Extra CO<sub>2</sub> lifts the curve, so CO<sub>2</sub> was the limit.

Above about 45 °C the enzymes denature and the rate falls sharply.`,
        },
        {
          title: 'The pondweed experiment',
          body: raw`Count the oxygen bubbles from pondweed with a lamp at different distances $d$. Light spreads out as it travels:

$$\text{intensity} \propto \frac{1}{d^2}$$

> Doubling the distance leaves a **quarter** of the light, not a half.`,
        },
      ],
    },
    {
      title: 'Inside an animal cell',
      topicName: 'Cell biology',
      sections: [
        {
          title: 'A tour of the cell',
          body: `Every cell has the same problems to solve: keep its instructions safe, build proteins, release energy and control what gets in. Each job has its own structure.

${diagrams.cell}

| Structure | Job |
| --- | --- |
| Nucleus | Holds the DNA |
| Ribosome | Assembles proteins |
| Mitochondrion | Aerobic respiration |
| Membrane | Controls what enters and leaves |

> Plant cells have all of these too. They add a cell wall, a large vacuole and often chloroplasts.`,
        },
        {
          title: 'Why cells are small',
          body: raw`Oxygen enters through a cell's surface but is used throughout its volume. For a cube with side $s$:

$$\frac{\text{surface}}{\text{volume}} = \frac{6s^2}{s^3} = \frac{6}{s}$$

Double the side and the ratio halves. A large cell could not take in O<sub>2</sub> fast enough, so organisms grow by making *more* cells instead of bigger ones.`,
        },
        {
          title: 'Measuring under the microscope',
          body: raw`$$\text{magnification} = \frac{\text{image size}}{\text{real size}}$$

A cell that is 20 µm wide appears 8 mm wide in a photograph.

1. Use one unit: 8 mm is 8,000 µm.
2. Divide: $8000 \div 20 = 400$.

> Most lost marks here come from skipping the first step.`,
        },
      ],
    },
  ];
}
