const STAGE_SHARE = 0.47;
/** The part of the space under the header that the model keeps when the stage is compact. */
const COMPACT_MODEL_SHARE = 0.36;
const MAX_COMPACT_MODEL_HEIGHT = 170;
/** A window lower than this, as in split screen, has no room for the full stage. */
const MIN_FULL_WINDOW_HEIGHT = 540;

interface StageConditions {
  windowHeight: number;
  keyboardHeight: number;
  /** The y coordinate of the header's lower edge. */
  headerBottom: number;
  isPanelExpanded: boolean;
}

export interface StageLayout {
  /** The height of the viewport. It does not follow the keyboard, because a GL buffer has a fixed size. */
  fullHeight: number;
  /** The height that the panel leaves uncovered. */
  visibleHeight: number;
}

export function computeStageLayout(conditions: StageConditions): StageLayout {
  const { windowHeight, keyboardHeight, headerBottom, isPanelExpanded } = conditions;
  const isCompact = keyboardHeight > 0 || isPanelExpanded || windowHeight < MIN_FULL_WINDOW_HEIGHT;
  const computeCompactHeight = (availableHeight: number) =>
    headerBottom + Math.min(MAX_COMPACT_MODEL_HEIGHT, (availableHeight - headerBottom) * COMPACT_MODEL_SHARE);
  const fullHeight = Math.max(windowHeight * STAGE_SHARE, computeCompactHeight(windowHeight));
  const visibleHeight = isCompact ? computeCompactHeight(windowHeight - keyboardHeight) : fullHeight;
  return { fullHeight: Math.round(fullHeight), visibleHeight: Math.round(visibleHeight) };
}
