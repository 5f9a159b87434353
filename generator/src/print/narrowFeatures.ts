import { CURVE_TOLERANCE_MM, toGridUnits } from '../geometry/grid';
import { type Crossing, computeDot, type Edge, type Span } from './facingEdges';

/** Edges that stay closer than this touch: only rounding separates them. */
const CONTACT_WIDTH = toGridUnits(CURVE_TOLERANCE_MM);
/** Spans this close along a contour belong to one feature, as a fraction of the maximum width. */
const MAX_INTERRUPTION = 0.25;
/** A feature shorter than this many times its width prints as part of what is around it. */
const MIN_ASPECT_RATIO = 2.5;
/** A feature that covers this much of its contour is a whole dot or counter, however short it is. */
const WHOLE_CONTOUR_FRACTION = 0.4;
/** The longest contour that is a dot or counter, in maximum widths. A longer one may be a wedge. */
const MAX_DOT_PERIMETER = 10;
/** A feature that widens by this much of the maximum width from one end to the other is a wedge. */
const MIN_WEDGE_OPENING = 0.4;
/** The share of a wedge's opening by which its tip may be wider than its narrowest point. */
const WEDGE_TIP_TOLERANCE = 0.2;

/** One side of a stroke or gap, as the crossings along it. */
export interface NarrowFeature {
  crossings: Crossing[];
  minWidth: number;
}

export interface FeatureRule {
  maxWidth: number;
  minLength: number;
  /** A smaller contour is a speck left by overlapping letters, not a dot or counter. */
  minPerimeter: number;
}

interface SpanChain {
  crossings: Crossing[];
  startDistance: number;
  endDistance: number;
}

/**
 * Chains `spans` along their contours, and returns the chains that matter to the print. Wedges are
 * left out: every pointed tip and every sharp join gets narrower than any nozzle, at any size.
 */
export function findNarrowFeatures(spans: Span[], rule: FeatureRule): NarrowFeature[] {
  const spansByContour = new Map<Edge['contour'], Span[]>();
  for (const span of spans) {
    const contourSpans = spansByContour.get(span.edge.contour) ?? [];
    contourSpans.push(span);
    spansByContour.set(span.edge.contour, contourSpans);
  }

  const features: NarrowFeature[] = [];
  for (const [{ perimeter }, contourSpans] of spansByContour) {
    if (perimeter < rule.minPerimeter) continue;
    for (const { crossings, startDistance, endDistance } of chainSpans(contourSpans, perimeter, rule)) {
      if (crossings.every(({ width }) => width < CONTACT_WIDTH)) continue;
      const length = endDistance - startDistance;
      const feature = { crossings, minWidth: Math.min(...crossings.map(({ width }) => width)) };
      const isDot =
        length >= WHOLE_CONTOUR_FRACTION * perimeter && perimeter < MAX_DOT_PERIMETER * rule.maxWidth;
      const isLong = length >= Math.max(rule.minLength, MIN_ASPECT_RATIO * feature.minWidth);
      if (isDot || (isLong && !isWedge(feature, rule))) features.push(feature);
    }
  }
  return features;
}

function chainSpans(spans: Span[], perimeter: number, { maxWidth }: FeatureRule): SpanChain[] {
  const maxInterruption = MAX_INTERRUPTION * maxWidth;
  const chains: SpanChain[] = [];
  for (const { first, last } of spans.sort((a, b) => a.first.distance - b.first.distance)) {
    const chain = chains.at(-1);
    if (chain && first.distance - chain.endDistance < maxInterruption && !isTip(chain, first)) {
      chain.crossings.push(first, last);
      chain.endDistance = Math.max(chain.endDistance, last.distance);
    } else {
      chains.push({ crossings: [first, last], startDistance: first.distance, endDistance: last.distance });
    }
  }

  // A chain can continue past the contour's first point.
  const [firstChain] = chains;
  const lastChain = chains[chains.length - 1];
  const interruption = firstChain.startDistance + perimeter - lastChain.endDistance;
  if (chains.length > 1 && interruption < maxInterruption && !isTip(lastChain, firstChain.crossings[0])) {
    lastChain.crossings.push(...firstChain.crossings);
    lastChain.endDistance = firstChain.endDistance + perimeter;
    chains.shift();
  }
  return chains;
}

/** Whether the contour turns back between `chain` and `next`, which is then on the feature's other side. */
function isTip(chain: SpanChain, next: Crossing): boolean {
  return computeDot(chain.crossings[chain.crossings.length - 1].normal, next.normal) < 0;
}

function isWedge({ crossings, minWidth }: NarrowFeature, { maxWidth }: FeatureRule): boolean {
  const endWidths = [crossings[0].width, crossings[crossings.length - 1].width];
  const opening = Math.max(...endWidths) - minWidth;
  const isNarrowestAtEnd = Math.min(...endWidths) - minWidth <= WEDGE_TIP_TOLERANCE * opening;
  return isNarrowestAtEnd && opening >= MIN_WEDGE_OPENING * maxWidth;
}
