import { normalizeHeader } from '../imports/files/sheet.js';

export type RosterField =
  'email' | 'name' | 'firstName' | 'lastName' | 'rollNumber' | 'role' | 'group' | 'section';

const PERSON = '(?:(?:student|candidate|pupil|learner|member|user)(?: s)? )?';

// "Parent email" and "Father's name" match nothing, so they are reported as ignored.
const FIELD_PATTERNS: [RosterField, RegExp][] = [
  [
    'email',
    new RegExp(
      `^${PERSON}(?:e ?mail(?: address| adresse| id)?|mail(?: id)?|adresse (?:e ?mail|de courriel)|(?:direccion de )?correo(?: electronico)?|courriel|邮箱)$`,
    ),
  ],
  ['firstName', /^(?:(?:first|given) ?name|forename|prenom|vorname)$/],
  ['lastName', /^(?:(?:last|family) ?name|surname|nachname|nom de famille|apellidos?|sobrenome)$/],
  ['name', new RegExp(`^(?:${PERSON}(?:full ?|display ?)?name|student|candidate|nom|nome|nombre|姓名)$`)],
  [
    'rollNumber',
    /^(?:(?:roll|student|candidate|admission|registration|reg|enroll?ment) ?(?:no|number|id)|roll|id ?number|学号)$/,
  ],
  ['role', /^(?:(?:user |member )?role|user type)$/],
  ['group', /^(?:(?:groups?|class|batch|cohort|grupo|groupe|turma|klasse|班级)(?: name| \d+)?)$/],
  ['section', /^(?:section|division)$/],
];

export function recognizeRosterHeaders(headers: string[]): (RosterField | undefined)[] {
  const fields = headers.map(
    (header) => FIELD_PATTERNS.find(([, pattern]) => pattern.test(normalizeHeader(header)))?.[0],
  );
  return fields.map((field, index) =>
    field === 'group' || fields.indexOf(field) === index ? field : undefined,
  );
}

export function scoreRosterHeader(cells: string[]): number {
  const fields = recognizeRosterHeaders(cells);
  return fields.includes('email') ? fields.filter(Boolean).length : 0;
}
