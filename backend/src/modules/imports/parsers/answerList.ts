const HEADING_PATTERN =
  /^[ \t]*(?:(?:correct )?answers|answer key|key|solutions|gabarito|respuestas)\b[ \t]*:?/gim;
const ENTRY_PATTERN =
  /(?:Q ?)?(\d{1,5})[ \t.):-]{0,4}\(?([A-Z](?:(?:, ?| and | & )?[A-Z]){0,25}|[a-z])\)?(?![A-Za-z])/g;

export type AnswerList = { questionText: string; keysByNumber: Map<number, string> };

/** Separates a closing list such as `Answer key: 1. B 2. A`. A list that repeats a number is left in the text. */
export function splitAnswerList(text: string): AnswerList {
  const withoutList = { questionText: text, keysByNumber: new Map<number, string>() };
  const heading = [...text.matchAll(HEADING_PATTERN)].at(-1);
  if (!heading) return withoutList;

  const list = text.slice(heading.index + heading[0].length);
  const entries = [...list.matchAll(ENTRY_PATTERN)];
  const keysByNumber = new Map(entries.map(([, number, key = '']) => [Number(number), key]));
  const hasOtherText = /[^\s,;.|]/.test(list.replace(ENTRY_PATTERN, ''));
  if (hasOtherText || entries.length < 2 || keysByNumber.size < entries.length) return withoutList;
  return { questionText: text.slice(0, heading.index), keysByNumber };
}
