import { getTemplate } from '@label-designer/generator/design/templates';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { createTestEditor } from '../../../../test/support/createTestEditor';
import draftVersion1 from './fixtures/draft.v1.json';

const BATCH_LIST = draftVersion1.content.batchList;

function createEditedEditor(options?) {
  const device = createTestEditor(options);
  device.editor.openTemplate('keychain');
  device.editor.document.update({ text: 'ANNA' });
  return device;
}

function restartOnNewestDraft({ keyValueStore }) {
  const { editor } = createTestEditor({ keyValueStore });
  editor.openDraft(editor.drafts.visibleDrafts[0]);
  return editor.document;
}

describe('drafts', () => {
  it('keeps none for an unchanged template', () => {
    const { editor, keyValueStore } = createTestEditor();
    editor.openTemplate('keychain');
    expect(keyValueStore.listKeys()).toEqual([]);
  });

  it('restores whatever was typed after a restart, valid or not', () => {
    const patches = fc.record({ text: fc.string({ unit: 'binary' }), heightMm: fc.integer() });
    fc.assert(
      fc.property(patches, (patch) => {
        const device = createEditedEditor();
        device.editor.document.update(patch);
        expect(restartOnNewestDraft(device).params).toEqual(device.editor.document.params);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('restores the batch list', () => {
    const device = createTestEditor();
    device.editor.openTemplate('keychain');
    device.editor.document.setBatchList(BATCH_LIST);
    expect(restartOnNewestDraft(device).batchList).toEqual(BATCH_LIST);
  });

  it('keeps unsaved work when a template is opened', () => {
    const { editor, listDraftTexts } = createEditedEditor();
    editor.openTemplate('keychain');
    expect(editor.document.params).toEqual(getTemplate('keychain').defaults);
    expect(listDraftTexts()).toEqual(['ANNA']);
  });

  it('lists the newest first', () => {
    vi.useFakeTimers();
    const { editor, listDraftTexts } = createEditedEditor();
    vi.advanceTimersByTime(1);
    editor.openTemplate('nameplate');
    editor.document.update({ text: 'Desk 9' });
    vi.useRealTimers();
    expect(listDraftTexts()).toEqual(['Desk 9', 'ANNA']);
  });

  it('removes the draft when every edit is undone', () => {
    const { editor, keyValueStore } = createEditedEditor();
    editor.document.history.undo();
    expect(keyValueStore.listKeys()).toEqual([]);
  });

  it('keeps the undo history when the open draft is continued', () => {
    const { editor } = createEditedEditor();
    editor.openDraft(editor.drafts.visibleDrafts[0]);
    expect(editor.document.history.canUndo).toBe(true);
  });

  it('closes the document of a discarded draft', () => {
    const { editor, keyValueStore } = createEditedEditor();
    editor.discardDraft(editor.document.id);
    expect(editor.document).toBeNull();
    expect(keyValueStore.listKeys()).toEqual([]);
  });

  it('opens a version 1 draft whole', () => {
    const { keyValueStore } = createTestEditor();
    keyValueStore.setString(`drafts/${draftVersion1.id}`, JSON.stringify(draftVersion1));
    expect(restartOnNewestDraft({ keyValueStore }).content).toMatchObject(draftVersion1.content);
  });

  it.each([
    ['truncated JSON', '{"version":1,"id":'],
    ['null', 'null'],
    ['a wrong type', JSON.stringify({ ...draftVersion1, content: 7 })],
    ['a newer version', JSON.stringify({ ...draftVersion1, version: 2 })],
  ])('skips a draft with %s, and leaves it in storage', (_, json) => {
    const { keyValueStore } = createEditedEditor();
    keyValueStore.setString('drafts/unreadable', json);
    expect(createTestEditor({ keyValueStore }).listDraftTexts()).toEqual(['ANNA']);
    expect(keyValueStore.getString('drafts/unreadable')).toBe(json);
  });

  it('reports a failed write, and keeps the draft in memory', () => {
    const { editor, keyValueStore, listDraftTexts } = createEditedEditor();
    vi.spyOn(keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('The disk is full');
    });
    editor.document.update({ text: 'ANNA B' });
    expect(editor.drafts.hasWriteFailed).toBe(true);
    expect(listDraftTexts()).toEqual(['ANNA B']);
  });

  it('repeats a failed write after another document has been opened', () => {
    const { editor, keyValueStore } = createEditedEditor();
    vi.spyOn(keyValueStore, 'setString').mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });
    editor.document.update({ text: 'ANNA B' });
    editor.openTemplate('nameplate');
    expect(createTestEditor({ keyValueStore }).listDraftTexts()).toEqual(['ANNA B']);
  });
});

describe('one draft in two browser tabs', () => {
  function openTwoTabs() {
    const { editor: firstTab, keyValueStore } = createEditedEditor();
    const { editor: secondTab } = createTestEditor({ keyValueStore });
    secondTab.openDraft(secondTab.drafts.visibleDrafts[0]);
    const listStoredTexts = () => createTestEditor({ keyValueStore }).listDraftTexts().sort();
    return { firstTab, secondTab, listStoredTexts };
  }

  it('keeps what was typed in each', () => {
    const { firstTab, secondTab, listStoredTexts } = openTwoTabs();
    firstTab.document.update({ text: 'First tab' });
    secondTab.document.update({ text: 'Second tab' });
    expect(listStoredTexts()).toEqual(['First tab', 'Second tab']);
  });

  it('keeps what was typed in one when the other discards it', () => {
    const { firstTab, secondTab, listStoredTexts } = openTwoTabs();
    firstTab.document.update({ text: 'First tab' });
    secondTab.discardDraft(secondTab.document.id);
    expect(listStoredTexts()).toEqual(['First tab']);
  });

  it('stays one draft if only one tab changes it', () => {
    const { firstTab, listStoredTexts } = openTwoTabs();
    firstTab.document.update({ text: 'First tab' });
    expect(listStoredTexts()).toEqual(['First tab']);
  });
});

describe('accounts', () => {
  it("keeps a guest's document through sign-in", () => {
    const { editor, signIn } = createEditedEditor();
    signIn('maker');
    expect(editor.document).toMatchObject({ ownerId: 'maker', params: { text: 'ANNA' } });
  });

  it("hides an account's work on sign-out", () => {
    const { editor, signOut, listDraftTexts } = createEditedEditor({ userId: 'maker' });
    signOut();
    expect(editor.document).toBeNull();
    expect(listDraftTexts()).toEqual([]);
  });

  it("shows an account's draft again when it returns", () => {
    const { signIn, signOut, listDraftTexts } = createEditedEditor({ userId: 'maker' });
    signOut();
    signIn('maker');
    expect(listDraftTexts()).toEqual(['ANNA']);
  });

  it('keeps the document open when the session expires', () => {
    const { editor, expireSession } = createEditedEditor({ userId: 'maker' });
    expireSession();
    expect(editor.document.params.text).toBe('ANNA');
  });

  it('shows nothing to a second account that signs in after an expiry', () => {
    const { editor, expireSession, signIn, listDraftTexts } = createEditedEditor({ userId: 'maker' });
    expireSession();
    signIn('second');
    expect(editor.document).toBeNull();
    expect(listDraftTexts()).toEqual([]);
  });

  it('clears a draft that another browser tab has stored', () => {
    const { editor, keyValueStore } = createTestEditor({ userId: 'maker' });
    createEditedEditor({ keyValueStore, userId: 'maker' });
    editor.clear('maker');
    expect(keyValueStore.listKeys()).toEqual([]);
  });

  it("clears one account's drafts and keeps another's", () => {
    const { keyValueStore } = createEditedEditor({ userId: 'second' });
    const { editor } = createEditedEditor({ keyValueStore, userId: 'maker' });
    editor.clear('maker');
    const owners = keyValueStore.listKeys().map((key) => JSON.parse(keyValueStore.getString(key)).ownerId);
    expect(owners).toEqual(['second']);
  });
});
