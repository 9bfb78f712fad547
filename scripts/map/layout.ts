/** Where markers and labels go. All lengths are in pixels of the map's container. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Box = Point & Size;

/** The side of a marker's square touch target. */
export const MARKER_SIZE_PX = 44;

const EDGE_MARGIN_PX = 4;

export function padBox({ x, y, width, height }: Box, padding: number): Box {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

export function createSquare(center: Point, side: number): Box {
  return padBox({ x: center.x, y: center.y, width: 0, height: 0 }, side / 2);
}

export function areOverlapping(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export interface Group<Item> {
  /** The point of the first item. */
  point: Point;
  /** The touch target around `point`. */
  target: Box;
  items: [Item, ...Item[]];
}

/**
 * Groups the items whose touch targets would overlap. A group stays at its first item and does not
 * move to a centroid, as in clustering libraries, so no two groups can overlap either.
 */
export function groupOverlapping<Item>(
  items: Item[],
  getPoint: (item: Item) => Point,
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    const point = getPoint(item);
    const target = createSquare(point, MARKER_SIZE_PX);
    const group = groups.find((candidate) => areOverlapping(candidate.target, target));
    if (group) group.items.push(item);
    else groups.push({ point, target, items: [item] });
  }
  return groups;
}

interface LabelRequest {
  size: Size;
  anchor: Point;
  /** The distance from `anchor` to the label's nearest edge. */
  gap: number;
  viewport: Size;
  obstacles: Box[];
}

/** The first box above, below, right or left of `anchor` that is wholly in view and free. */
export function findLabelBox({
  size,
  anchor,
  gap,
  viewport,
  obstacles,
}: LabelRequest): Box | undefined {
  const { width, height } = size;
  const maxX = viewport.width - width - EDGE_MARGIN_PX;
  const maxY = viewport.height - height - EDGE_MARGIN_PX;
  const centeredX = Math.max(EDGE_MARGIN_PX, Math.min(anchor.x - width / 2, maxX));
  const centeredY = anchor.y - height / 2;
  return [
    { x: centeredX, y: anchor.y - gap - height },
    { x: centeredX, y: anchor.y + gap },
    { x: anchor.x + gap, y: centeredY },
    { x: anchor.x - gap - width, y: centeredY },
  ]
    .filter(({ x, y }) => x >= EDGE_MARGIN_PX && x <= maxX && y >= EDGE_MARGIN_PX && y <= maxY)
    .map((corner) => ({ ...corner, width, height }))
    .find((box) => !obstacles.some((obstacle) => areOverlapping(box, obstacle)));
}
