import { getTemplate } from '@label-designer/generator/design/templates';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestEditor } from '../../../../test/support/createTestEditor';
import { TYPING_TIMEOUT_MS } from './EditorDocument';
import { MAX_UNDO_STEP_COUNT } from './UndoHistory';

const DEFAULTS = getTemplate('nameplate').defaults;

function openDocument() {
  const { editor } = createTestEditor();
  editor.openTemplate('nameplate');
  return editor.document;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('undo and redo', () => {
  it('undoes a burst of typing in one step', () => {
    const document = openDocument();
    for (const text of ['A', 'AN', 'ANN', 'ANNA']) {
      document.updateByTyping({ text });
      vi.advanceTimersByTime(TYPING_TIMEOUT_MS - 1);
    }
    document.history.undo();
    expect(document.params).toEqual(DEFAULTS);
  });

  it('starts a new step after a pause in typing', () => {
    const document = openDocument();
    document.updateByTyping({ text: 'ANNA' });
    vi.advanceTimersByTime(TYPING_TIMEOUT_MS);
    document.updateByTyping({ text: 'ANNA B' });
    document.history.undo();
    expect(document.params.text).toBe('ANNA');
  });

  it('undoes a drag in one step, however long it pauses', () => {
    const document = openDocument();
    for (const widthMm of [90, 100, 110]) {
      document.updateByDragging({ widthMm });
      vi.advanceTimersByTime(10 * TYPING_TIMEOUT_MS);
    }
    document.history.undo();
    expect(document.params).toEqual(DEFAULTS);
  });

  it('keeps two drags of one slider apart', () => {
    const document = openDocument();
    document.updateByDragging({ widthMm: 90 });
    document.history.endStep();
    document.updateByDragging({ widthMm: 100 });
    document.history.undo();
    expect(document.params.widthMm).toBe(90);
  });

  it('keeps edits of different fields apart', () => {
    const document = openDocument();
    document.updateByDragging({ widthMm: 90 });
    document.updateByDragging({ heightMm: 40 });
    document.history.undo();
    expect(document.params).toEqual({ ...DEFAULTS, widthMm: 90 });
  });

  it('undoes the dependent changes of an edit with it', () => {
    const document = openDocument();
    document.update({ shape: 'brick' });
    expect(document.params.mounting).toBe('studs');
    document.history.undo();
    expect(document.params).toEqual(DEFAULTS);
  });

  it('redoes an undone edit', () => {
    const document = openDocument();
    document.update({ brim: true });
    document.history.undo();
    document.history.redo();
    expect(document.params.brim).toBe(true);
  });

  it('drops the redo steps on a new edit', () => {
    const document = openDocument();
    document.update({ brim: true });
    document.history.undo();
    document.update({ widthMm: 90 });
    expect(document.history.canRedo).toBe(false);
  });

  it('records no step for an edit that changes nothing', () => {
    const document = openDocument();
    document.update({ colors: { ...DEFAULTS.colors } });
    expect(document.history.canUndo).toBe(false);
  });

  it('bounds the number of steps', () => {
    const document = openDocument();
    for (let index = 0; index <= MAX_UNDO_STEP_COUNT; index++) document.update({ text: String(index) });
    while (document.history.canUndo) document.history.undo();
    expect(document.params.text).toBe('0');
  });
});
