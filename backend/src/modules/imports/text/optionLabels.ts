const LABEL_PATTERN = /^(\(?)([A-Za-z])([).])\s+(?=\S)/;

/** Returns the position that a leading "A.", "b)" or "(c)" names, or undefined without such a label. */
export function getLabelIndex(option: string): number | undefined {
  const letter = LABEL_PATTERN.exec(option)?.[2];
  return letter ? letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0) : undefined;
}

export function removeLabel(option: string): string {
  return option.replace(LABEL_PATTERN, '');
}

/** Splits `A) Quito B) Lima` before each label that has the next letter, in the style of the first. */
export function splitLabelledOptions(text: string): string[] {
  const [, opening = '', letter, closing] = LABEL_PATTERN.exec(text) ?? [];
  if (!letter || /z/i.test(letter)) return [text];
  const nextLetter = String.fromCharCode(letter.charCodeAt(0) + 1);
  const nextLabel = new RegExp(`\\s${opening && '\\('}${nextLetter}\\${closing}\\s+\\S`, 'g');
  // Starts after the first character of this option's own text, which may itself be "B)".
  nextLabel.lastIndex = text.length - removeLabel(text).length + 1;
  const index = nextLabel.exec(text)?.index;
  if (index === undefined) return [text];
  return [text.slice(0, index).trim(), ...splitLabelledOptions(text.slice(index + 1))];
}
