import type { EndLayout, RunwayLayout } from './runwayLayout';

export const LABEL_WIDTH = 27;
export const LABEL_HEIGHT = 15;
const END_GAP = 2;
const SEPARATION_PASS_COUNT = 12;

function positionBeyondEnd(end: EndLayout, oppositeEnd: EndLayout): EndLayout {
  const angleRad = Math.atan2(end.y - oppositeEnd.y, end.x - oppositeEnd.x);
  return {
    ident: end.ident,
    x: end.x + Math.cos(angleRad) * (LABEL_WIDTH / 2 + END_GAP),
    y: end.y + Math.sin(angleRad) * (LABEL_HEIGHT / 2 + END_GAP),
  };
}

/** Moves two overlapping labels apart along the line between them, which keeps parallels in their order. */
function separateLabels(first: EndLayout, second: EndLayout): void {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y || Number.EPSILON;
  const clearance = Math.max(Math.abs(deltaX) / LABEL_WIDTH, Math.abs(deltaY) / LABEL_HEIGHT);
  if (clearance >= 1) return;
  const shiftRatio = (1 / clearance - 1) / 2;
  first.x -= deltaX * shiftRatio;
  first.y -= deltaY * shiftRatio;
  second.x += deltaX * shiftRatio;
  second.y += deltaY * shiftRatio;
}

/** Returns the centre of a label for each of `idents`, at the end from which that runway is used. */
export function layOutRunwayLabels(layouts: RunwayLayout[], idents: string[]): EndLayout[] {
  const labels = layouts
    .flatMap(([first, second]) => [positionBeyondEnd(first, second), positionBeyondEnd(second, first)])
    .filter(({ ident }) => ident !== null && idents.includes(ident));
  for (let passIndex = 0; passIndex < SEPARATION_PASS_COUNT; passIndex += 1) {
    labels.forEach((label, index) => labels.slice(index + 1).forEach((other) => separateLabels(label, other)));
  }
  return labels;
}
