import { describe, expect, it } from 'vitest';
import { computeStageLayout } from './computeStageLayout';

/** The action bar over the keyboard, and the panel's handle. */
const PANEL_CHROME_HEIGHT = 70;
const LABELED_FIELD_HEIGHT = 76;

describe.each([
  { windowHeight: 568, keyboardHeight: 253, headerBottom: 80 },
  { windowHeight: 844, keyboardHeight: 336, headerBottom: 107 },
])('with the keyboard up in a window $windowHeight high', (conditions) => {
  const layout = computeStageLayout({ ...conditions, isPanelExpanded: false });

  it('leaves room for the model', () => {
    expect(layout.visibleHeight - conditions.headerBottom).toBeGreaterThanOrEqual(80);
  });

  it('leaves room for a field', () => {
    const panelHeight = conditions.windowHeight - conditions.keyboardHeight - layout.visibleHeight;
    expect(panelHeight - PANEL_CHROME_HEIGHT).toBeGreaterThanOrEqual(LABELED_FIELD_HEIGHT);
  });

  it('keeps the height of the viewport', () => {
    const { fullHeight } = computeStageLayout({ ...conditions, keyboardHeight: 0, isPanelExpanded: false });
    expect(layout.fullHeight).toBe(fullHeight);
  });
});
