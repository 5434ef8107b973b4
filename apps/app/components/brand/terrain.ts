/** A repeatable value from 0 to 1, so that a drawing varies by seed yet never changes. */
export function scatter(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 91.7 + index * 37.3) * 1000) % 1;
}

interface Ridge {
  seed: number;
  width: number;
  /** The y of the valleys. */
  base: number;
  /** How far the highest peak may rise above the valleys. */
  rise: number;
  peaks: number;
  /** The y of the shape's flat bottom. */
  floor: number;
}

/** The outline of a mountain range, as SVG path data. */
export function ridgePath({ seed, width, base, rise, peaks, floor }: Ridge): string {
  const corners = peaks * 2 + 3;
  const step = width / (corners - 3);
  const points = Array.from({ length: corners }, (_, index) => {
    const x = (index - 1.3 + 0.6 * scatter(seed, index)) * step;
    const height = scatter(seed + 0.5, index) * 0.4 + (index % 2) * 0.6;
    return `${x.toFixed(1)} ${(base - rise * height).toFixed(1)}`;
  });
  return `M${-step} ${floor}L${points.join('L')}L${width + step} ${floor}Z`;
}
