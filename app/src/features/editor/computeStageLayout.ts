/** The part of the visible space under the header that the model gets. */
const MODEL_SHARE = 0.35;
const MODEL_SHARE_OVER_EXPANDED_PANEL = 0.2;
/** In a low window the chips, whose height is fixed, would leave the model too little of its share. */
const MODEL_SHARE_IN_LOW_WINDOW = 0.42;
const LOW_WINDOW_HEIGHT = 700;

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
  const computeHeight = (share: number, coveredHeight = 0) =>
    Math.round(headerBottom + (windowHeight - coveredHeight - headerBottom) * share);

  const fullHeight = computeHeight(
    windowHeight < LOW_WINDOW_HEIGHT ? MODEL_SHARE_IN_LOW_WINDOW : MODEL_SHARE,
  );
  if (keyboardHeight > 0) return { fullHeight, visibleHeight: computeHeight(MODEL_SHARE, keyboardHeight) };
  return {
    fullHeight,
    visibleHeight: isPanelExpanded ? computeHeight(MODEL_SHARE_OVER_EXPANDED_PANEL) : fullHeight,
  };
}
