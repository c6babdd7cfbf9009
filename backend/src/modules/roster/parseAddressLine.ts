export type Address = { email: string; name: string };

// A quoted name may contain a separator.
const PART_PATTERN = /(?:"[^"]*"|[^,;\t"])+/g;
const RECIPIENT_PATTERN = /(?:"[^"]*"|[^;"])+/g;

function cleanName(text: string): string {
  return text.replace(/["<>()]|^\s*(?:\d+[.)]|[-•*]|to:|b?cc:)\s/gi, '').trim();
}

/** Splits `Asha Rao <asha@example.org> ben@example.org` into its addresses, each with the words before it. */
function parsePart(part: string): Address[] {
  const addresses: Address[] = [];
  let words: string[] = [];
  for (const word of part.replaceAll('<', ' <').split(/\s+/)) {
    if (word.includes('@')) {
      addresses.push({ email: word.replace(/["<>()]/g, ''), name: cleanName(`${words.join(' ')} `) });
      words = [];
    } else {
      words.push(word);
    }
  }
  const [firstAddress] = addresses;
  if (firstAddress && addresses.length === 1) firstAddress.name ||= cleanName(words.join(' '));
  return addresses;
}

/** Outlook separates recipients with semicolons and leaves `Rao, Asha <asha@example.org>` unquoted. */
export function parseAddressLine(line: string): Address[] | null {
  const recipients = (line.match(RECIPIENT_PATTERN) ?? []).filter((recipient) => recipient.trim() !== '');
  if (!recipients.every((recipient) => recipient.includes('@'))) return parseAddressCells(line);
  const addressLists = recipients.map(parseAddressCells);
  return addressLists.every((addresses) => addresses !== null) ? addressLists.flat() : null;
}

/**
 * Reads text with no header: addresses as a mail program lists them, or one address and a name.
 * Returns null when the line has further cells, whose meaning only a header can give.
 */
function parseAddressCells(line: string): Address[] | null {
  const parts = (line.match(PART_PATTERN) ?? []).map((part) => part.trim()).filter(Boolean);
  const addresses = parts.flatMap(parsePart);
  const otherParts = parts.filter((part) => !part.includes('@')).map(cleanName);
  const [address] = addresses;
  if (!address) return otherParts.length === 0 ? [] : [{ email: otherParts.join(', '), name: '' }];
  if (addresses.length > 1) return [...addresses, ...otherParts.map((email) => ({ email, name: '' }))];
  if (otherParts.length > 1) return null;
  return [{ email: address.email, name: [...otherParts, address.name].filter(Boolean).join(', ') }];
}
