/** A value found on a receipt. An extractor returns undefined instead of guessing. */
export interface Extracted<Value> {
  value: Value;
  /** Nothing else on the receipt confirms the value. */
  isDoubtful: boolean;
}

/** Sums the weights per value, highest first. Ties keep the order of `votes`. */
export function tallyVotes<Value>(
  votes: { value: Value; weight: number }[],
): { value: Value; score: number }[] {
  const scores = new Map<Value, number>();
  for (const { value, weight } of votes) scores.set(value, (scores.get(value) ?? 0) + weight);
  return [...scores]
    .map(([value, score]) => ({ value, score }))
    .sort((first, second) => second.score - first.score);
}
