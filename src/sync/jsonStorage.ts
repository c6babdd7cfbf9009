import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns undefined for a missing or truncated value, so that one damaged record hides no other. */
export function parseStoredJson<Value>(text: string | null): Value | undefined {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function readRecords<Value>(keyPrefix: string): Promise<Value[]> {
  const pairs = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  return pairs.map(([, text]) => parseStoredJson<Value>(text)).filter((value) => value !== undefined);
}

export async function removeRecords(keyPrefix: string): Promise<void> {
  const keys = await listKeys(keyPrefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}
