import { describe, expect, it, vi } from 'vitest';
import { createTestEditor } from '../../../../test/support/createTestEditor';
import { createContent, createTestLibrary } from '../../../../test/sync/createTestLibrary';
import { createDesignRef } from '../designs/design/revision';

/** An Editor in which the design "Desk sign" is open, saved and synced. */
async function createSavedEditor() {
  const device = createTestEditor({ userId: 'maker' });
  const { editor, fileStore } = device;
  const { library } = device.designs;
  editor.openTemplate('nameplate');
  editor.document.update({ text: 'Desk 9' });
  const { design } = editor.link.save('Desk sign');
  await library.sync.requestSync();

  async function changeOnOtherDevice(change) {
    const { library: otherLibrary } = createTestLibrary({ fileStore }, 'maker');
    await otherLibrary.sync.requestSync();
    change(otherLibrary);
    await otherLibrary.sync.requestSync();
    await library.sync.requestSync();
  }
  const editOnOtherDevice = (text) =>
    changeOnOtherDevice((otherLibrary) =>
      otherLibrary.saveDesign({
        name: design.name,
        content: createContent(text),
        ref: createDesignRef(design),
      }),
    );
  const listSavedTexts = () => library.records.map(({ id }) => library.getDesign(id).params.text).sort();
  return { ...device, library, design, changeOnOtherDevice, editOnOtherDevice, listSavedTexts };
}

describe('saving', () => {
  it('names the document and removes its draft', async () => {
    const { editor, listDraftTexts } = await createSavedEditor();
    expect(editor.document).toMatchObject({ name: 'Desk sign', hasUnsavedChanges: false });
    expect(listDraftTexts()).toEqual([]);
  });

  it('updates the same design on a second save', async () => {
    const { editor, listSavedTexts } = await createSavedEditor();
    editor.document.update({ text: 'Desk 10' });
    editor.link.save();
    expect(listSavedTexts()).toEqual(['Desk 10']);
  });

  it('does not take its own save for a remote change', async () => {
    const { editor, library } = await createSavedEditor();
    editor.document.update({ text: 'Desk 10' });
    editor.link.save();
    await library.sync.requestSync();
    expect(editor.link.remoteChange).toBeNull();
  });

  it('stays unsaved if the write fails', async () => {
    const { editor, keyValueStore } = await createSavedEditor();
    editor.document.update({ text: 'Desk 10' });
    vi.spyOn(keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('The disk is full');
    });
    expect(editor.link.save().ok).toBe(false);
    expect(editor.document.hasUnsavedChanges).toBe(true);
  });

  it('resumes the unsaved changes of a design that is opened again', async () => {
    const { editor, design } = await createSavedEditor();
    editor.document.update({ text: 'Desk 10' });
    editor.openTemplate('keychain');
    editor.openDesign(design);
    expect(editor.document).toMatchObject({ designId: design.id, params: { text: 'Desk 10' } });
  });

  it('stays linked through an expired session', async () => {
    const { editor, design, expireSession, signIn } = await createSavedEditor();
    expireSession();
    signIn('maker');
    expect(editor.document.designId).toBe(design.id);
  });
});

describe('changes that arrive', () => {
  it('follows a rename', async () => {
    const { editor, library, design } = await createSavedEditor();
    library.renameDesign(design.id, 'Door sign');
    expect(editor.document.name).toBe('Door sign');
  });

  it("loads another device's edit if nothing is unsaved", async () => {
    const { editor, editOnOtherDevice } = await createSavedEditor();
    await editOnOtherDevice('Remote');
    expect(editor.document).toMatchObject({ params: { text: 'Remote' }, hasUnsavedChanges: false });
    expect(editor.link.remoteChange).toBe('updated');
  });

  it("can undo the loading of another device's edit", async () => {
    const { editor, editOnOtherDevice } = await createSavedEditor();
    await editOnOtherDevice('Remote');
    editor.document.history.undo();
    expect(editor.document.params.text).toBe('Desk 9');
  });

  it("keeps unsaved changes over another device's edit", async () => {
    const { editor, editOnOtherDevice } = await createSavedEditor();
    editor.document.update({ text: 'Local' });
    await editOnOtherDevice('Remote');
    expect(editor.document.params.text).toBe('Local');
    expect(editor.link.remoteChange).toBe('conflict');
  });

  it('keeps both versions when a conflict is saved', async () => {
    const { editor, editOnOtherDevice, listSavedTexts } = await createSavedEditor();
    editor.document.update({ text: 'Local' });
    await editOnOtherDevice('Remote');
    editor.link.save();
    expect(listSavedTexts()).toEqual(['Local', 'Remote']);
  });

  it('keeps the content of a design that another device deleted', async () => {
    const { editor, design, changeOnOtherDevice } = await createSavedEditor();
    await changeOnOtherDevice((otherLibrary) => otherLibrary.deleteDesign(design.id));
    expect(editor.document).toMatchObject({ designId: null, params: { text: 'Desk 9' } });
    expect(editor.link.remoteChange).toBe('deleted');
  });

  it('does not bring a deleted design back as a draft', async () => {
    const { library, design, listDraftTexts } = await createSavedEditor();
    library.deleteDesign(design.id);
    expect(listDraftTexts()).toEqual([]);
  });
});
