import { cellKey } from './cells';
import { firstDifference } from './equality';
import { indexNearbyRows, positionsByKey } from './row-index';
import type { Row } from './table';

/** Positions of the rows that found no partner, on either side, in rising order. */
export interface UnpairedRows {
  actual: number[];
  expected: number[];
}

/** A row in search of a partner, maybe because the row before it in the chain wants its own. */
interface Seeker {
  row: Row;
  yields?: { partner: number; to: Seeker };
}

function rowKey(row: Row): string {
  return JSON.stringify(row.map(cellKey));
}

class Pairing {
  /** For each expected row that is taken, the learner's row that took it. */
  readonly takenBy = new Map<number, Row>();
  private readonly identical: Map<string, number[]>;
  private nearby?: (row: Row) => number[][];

  constructor(
    private readonly expected: Row[],
    private readonly floatTol: number,
  ) {
    this.identical = positionsByKey(expected, rowKey);
  }

  takeIdentical(row: Row): boolean {
    return this.settle({ row }, this.identical.get(rowKey(row))?.pop());
  }

  takeClose(seeker: Seeker): boolean {
    return this.bandsNear(seeker.row).some((band) =>
      this.settle(
        seeker,
        band.find((partner) => !this.takenBy.has(partner) && this.fits(seeker.row, partner)),
      ),
    );
  }

  /** Being close is not transitive, so a row may need others to move on to their second choice. */
  takeByMovingOthers(row: Row): boolean {
    const queue: Seeker[] = [{ row }];
    const asked = new Set<number>();
    for (const seeker of queue) {
      if (this.takeClose(seeker)) return true;
      for (const partner of this.bandsNear(seeker.row).flat()) {
        const holder = this.takenBy.get(partner);
        if (!holder || asked.has(partner) || !this.fits(seeker.row, partner)) continue;
        asked.add(partner);
        queue.push({ row: holder, yields: { partner, to: seeker } });
      }
    }
    return false;
  }

  private bandsNear(row: Row): number[][] {
    this.nearby ??= indexNearbyRows(this.expected, this.floatTol);
    return this.nearby(row);
  }

  private fits(row: Row, partner: number): boolean {
    return firstDifference(row, this.expected[partner] ?? [], this.floatTol) < 0;
  }

  private settle(seeker: Seeker, partner: number | undefined): boolean {
    if (partner === undefined) return false;
    this.takenBy.set(partner, seeker.row);
    for (let move = seeker.yields; move; move = move.to.yields) {
      this.takenBy.set(move.partner, move.to.row);
    }
    return true;
  }
}

/**
 * Pairs rows one to one, whatever their order. Sorting both sides would not do: two floats that are
 * equal within tolerance can sort differently.
 */
export function findUnpairedRows(actual: Row[], expected: Row[], floatTol: number): UnpairedRows {
  const pairing = new Pairing(expected, floatTol);
  const inexact = [...actual.entries()].filter(([, row]) => !pairing.takeIdentical(row));

  const unpaired: number[] = [];
  for (const [position, row] of inexact) {
    // One row without a partner settles the verdict; the rest only help to word it.
    const paired =
      unpaired.length === 0 ? pairing.takeByMovingOthers(row) : pairing.takeClose({ row });
    if (!paired) unpaired.push(position);
  }
  return {
    actual: unpaired,
    expected: [...expected.keys()].filter((position) => !pairing.takenBy.has(position)),
  };
}
