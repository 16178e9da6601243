const SLICE_MS = 8;

/** Maps a long list, pausing often enough for the screen to keep drawing. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let pauseAt = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(work(item, results.length));
    if (performance.now() < pauseAt) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    pauseAt = performance.now() + SLICE_MS;
  }
  return results;
}
