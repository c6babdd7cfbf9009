import { buildDragDrop, buildFill, buildMulti, buildSingle, type SeedQuestion } from './questionBuilders.js';

export const CELL_BIOLOGY_QUESTIONS: SeedQuestion[] = [
  buildSingle(
    'Which organelle produces most of a cell’s ATP during aerobic respiration?',
    ['Ribosome', 'Mitochondrion', 'Golgi apparatus', 'Smooth endoplasmic reticulum'],
    1,
    [
      'Mitochondria make most of a cell’s ATP.',
      'The Krebs cycle and the electron transport chain both run in the mitochondrion.',
    ],
  ),
  buildMulti(
    'Which structures does a plant cell have that an animal cell lacks?',
    ['Cell wall', 'Nucleus', 'Chloroplast', 'Cell membrane'],
    [0, 2],
    ['Plant cells add a wall and chloroplasts.', 'Both kinds of cell have a nucleus and a membrane.'],
  ),
  buildFill(
    'Water crosses a partially permeable membrane by [[1]].',
    [['osmosis']],
    [
      'Osmosis is the diffusion of water.',
      'Water moves from the more dilute solution to the more concentrated one.',
    ],
  ),
  buildDragDrop(
    'The [[1]] stores DNA, the [[2]] packages proteins and the [[3]] digests waste.',
    ['nucleus', 'Golgi apparatus', 'lysosome', 'centriole'],
    [0, 1, 2],
    [
      'Nucleus stores, Golgi ships, lysosome recycles.',
      'Centrioles organise the spindle during cell division.',
    ],
  ),
  buildSingle('Where are proteins assembled?', ['Lysosome', 'Ribosome', 'Vacuole'], 1, [
    'Ribosomes read mRNA and link amino acids into proteins.',
    'Lysosomes do the opposite: their enzymes break proteins down.',
  ]),
  buildSingle(
    'Which kind of transport needs energy from ATP?',
    ['Diffusion', 'Osmosis', 'Facilitated diffusion', 'Active transport'],
    3,
    [
      'Moving against a gradient costs ATP.',
      'The other three move particles down their concentration gradient.',
    ],
  ),
  buildFill(
    'Mitosis produces [[1]] genetically identical cells.',
    [['2', 'two']],
    [
      'Mitosis: one cell becomes two identical cells.',
      'Meiosis, in contrast, produces four genetically different cells.',
    ],
  ),
  buildMulti(
    'Which of these are found in a bacterial cell?',
    ['Ribosomes', 'Nucleus', 'Plasmids', 'Mitochondria'],
    [0, 2],
    [
      'Bacteria have no membrane-bound organelles.',
      'Their DNA lies free in the cytoplasm, often with small rings called plasmids.',
    ],
  ),
];

export const PHOTOSYNTHESIS_QUESTIONS: SeedQuestion[] = [
  buildDragDrop(
    'Plants take in [[1]] and water, and use [[2]] to make glucose and [[3]].',
    ['carbon dioxide', 'light', 'oxygen', 'nitrogen', 'starch'],
    [0, 1, 2],
    [
      'Carbon dioxide + water → glucose + oxygen.',
      'Light supplies the energy. Starch is made later, from glucose.',
    ],
  ),
  buildSingle(
    'Which pigment absorbs most of the light used in photosynthesis?',
    ['Chlorophyll', 'Haemoglobin', 'Melanin', 'Keratin'],
    0,
    ['Chlorophyll absorbs red and blue light.', 'It reflects green light, which gives leaves their colour.'],
  ),
  buildFill(
    'Gases enter and leave a leaf through pores called [[1]].',
    [['stomata', 'stomates']],
    ['Stomata are the leaf’s pores.', 'A pair of guard cells opens and closes each one.'],
  ),
  buildMulti(
    'Which factors can limit the rate of photosynthesis?',
    ['Light intensity', 'Temperature', 'Nitrogen gas in the air', 'Carbon dioxide concentration'],
    [0, 1, 3],
    [
      'Light, temperature and carbon dioxide.',
      'The factor in shortest supply sets the rate. Plants cannot use nitrogen gas.',
    ],
  ),
  buildSingle(
    'The oxygen released by photosynthesis comes from which molecule?',
    ['Carbon dioxide', 'Glucose', 'Water'],
    2,
    [
      'Light splits water and frees its oxygen.',
      'The oxygen atoms of carbon dioxide end up in sugar and in new water.',
    ],
  ),
  buildSingle(
    'Which reagent shows that a leaf contains starch?',
    ['Limewater', 'Iodine solution', 'Biuret reagent', 'Benedict’s solution'],
    1,
    [
      'Iodine turns blue-black with starch.',
      'Benedict’s solution tests for reducing sugars, and biuret reagent for protein.',
    ],
  ),
  buildDragDrop(
    'The light-dependent reactions take place in the [[1]], and the Calvin cycle in the [[2]].',
    ['thylakoids', 'stroma', 'cristae', 'cytosol'],
    [0, 1],
    ['Thylakoids catch light; the stroma builds sugar.', 'Cristae are the folds inside a mitochondrion.'],
  ),
  buildFill(
    '[[1]] carries water up to the leaves, and [[2]] carries sugar away from them.',
    [['xylem'], ['phloem']],
    ['Xylem for water, phloem for food.', 'Xylem vessels are dead tubes; phloem is living tissue.'],
  ),
];

export const GENETICS_QUESTIONS: SeedQuestion[] = [
  buildSingle(
    'Two heterozygous parents (Aa) have a child. What is the chance that it shows the recessive trait?',
    ['0%', '25%', '50%', '75%'],
    1,
    [
      'Aa × Aa gives 1 AA : 2 Aa : 1 aa.',
      'Only aa shows the recessive trait, and that is one of four equally likely combinations.',
    ],
  ),
  buildDragDrop(
    'In DNA, adenine pairs with [[1]] and guanine with [[2]]. In RNA, adenine pairs with [[3]].',
    ['thymine', 'cytosine', 'uracil', 'ribose'],
    [0, 1, 2],
    ['A–T and G–C; RNA swaps T for U.', 'Ribose is the sugar in RNA, not a base.'],
  ),
  buildFill(
    'A human body cell normally has [[1]] chromosomes.',
    [['46', 'forty-six']],
    ['23 pairs make 46.', 'Each parent contributes one set of 23.'],
  ),
  buildMulti(
    'Which genotypes are homozygous?',
    ['TT', 'Tt', 'tt'],
    [0, 2],
    ['Homozygous means two identical alleles.', 'Tt has two different alleles, so it is heterozygous.'],
  ),
  buildSingle(
    'Which process produces gametes in animals?',
    ['Mitosis', 'Fertilisation', 'Meiosis', 'Transcription'],
    2,
    ['Meiosis halves the chromosome number.', 'Fertilisation then restores the full number.'],
  ),
  buildFill(
    'Different versions of the same gene are called [[1]].',
    [['alleles', 'allele']],
    ['Alleles are variants of one gene.', 'You inherit one allele of each gene from each parent.'],
  ),
  buildSingle('How many bases form one codon?', ['Two', 'Three', 'Four', 'Twenty'], 1, [
    'Three bases code for one amino acid.',
    'Four bases in groups of three give 64 codons.',
  ]),
  buildMulti(
    'Which of these create genetic variation?',
    ['Mutation', 'Crossing over', 'Cloning', 'Random fertilisation'],
    [0, 1, 3],
    ['Mutation makes new alleles; sex reshuffles them.', 'A clone is genetically identical to its parent.'],
  ),
];
