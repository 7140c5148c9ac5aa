import type { EarnedPoints } from '@rules/points';

import { excludeKnownIds, sortBy } from '../lists';

/** The part of the API's PointsPage that the app reads. A page holds whole dates. */
export interface LedgerPage {
  items: EarnedPoints[];
  nextCursor: string | null;
  totalPoints: number;
}

export interface LedgerEntry extends EarnedPoints {
  /** The sum of this entry and all older ones. */
  runningTotal: number;
  isPending: boolean;
}

export interface Ledger {
  totalPoints: number;
  /** Newest first. */
  entries: LedgerEntry[];
}

/** Returns the index of the page that holds the date of `entry`, or -1 if it is not loaded. */
function findPageIndex(pages: readonly LedgerPage[], entry: EarnedPoints): number {
  return pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some(({ localDate }) => localDate <= entry.localDate),
  );
}

/** Returns `pages` as the server will send them once it has `entries`. */
export function addPointsEntries(
  pages: readonly LedgerPage[],
  entries: readonly EarnedPoints[],
): LedgerPage[] {
  const knownEntries = pages.flatMap(({ items }) => items);
  const newEntries = excludeKnownIds(entries, knownEntries);
  const addedPoints = newEntries.reduce((sum, { amount }) => sum + amount, 0);
  return pages.map(({ items, nextCursor, totalPoints }, pageIndex) => {
    const addedItems = newEntries.filter((entry) => findPageIndex(pages, entry) === pageIndex);
    return {
      items: sortBy([...items, ...addedItems], ({ id }) => id).reverse(),
      nextCursor,
      totalPoints: totalPoints + addedPoints,
    };
  });
}

export function mergePoints(
  serverPages: readonly LedgerPage[],
  pendingEntries: readonly EarnedPoints[],
): Ledger {
  const pages = addPointsEntries(serverPages, pendingEntries);
  const pendingIds = new Set(pendingEntries.map(({ id }) => id));
  const { totalPoints } = pages[0];
  const entries: LedgerEntry[] = [];
  let runningTotal = totalPoints;
  for (const entry of pages.flatMap(({ items }) => items)) {
    entries.push({ ...entry, runningTotal, isPending: pendingIds.has(entry.id) });
    runningTotal -= entry.amount;
  }
  return { totalPoints, entries };
}
