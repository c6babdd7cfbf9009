/** One file's outcome. It passes when `differences` is empty. */
export type Comparison = { summary: string; differences: string[] };
