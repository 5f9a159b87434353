import { randomUUID } from 'node:crypto';
import { EditorStore } from '@label-designer/app/src/features/editor/EditorStore';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { observable, runInAction } from 'mobx';
import { onTestFinished } from 'vitest';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { createTestFileStore, createTestLibrary } from '../sync/createTestLibrary';

/** Builds no geometry: the model holds only its parameters. */
const generator = {
  buildDesign: async (params) => ({ ok: true, model: { params } }),
  checkModel: async () => ({ warnings: [], marks: [] }),
};

/** One device's Editor on real design libraries. Pass an earlier `keyValueStore` to simulate a restart. */
export function createTestEditor({
  keyValueStore = new InMemoryKeyValueStore(),
  fileStore = createTestFileStore(),
  userId = null,
} = {}) {
  const session = observable({ user: userId && { userId }, expiry: null });
  const libraries = new Map();
  const designs = {
    get library() {
      if (!session.user) return null;
      const { userId } = session.user;
      if (!libraries.has(userId)) {
        libraries.set(userId, createTestLibrary({ keyValueStore, fileStore }, userId).library);
      }
      return libraries.get(userId);
    },
  };
  const printer = { printer: DEFAULT_PRINTER };
  const editor = new EditorStore({
    keyValueStore,
    createId: randomUUID,
    generator,
    session,
    designs,
    printer,
  });
  onTestFinished(() => editor.dispose());

  const setSession = (user, expiry) => runInAction(() => Object.assign(session, { user, expiry }));
  return {
    editor,
    designs,
    keyValueStore,
    fileStore,
    signIn: (userId) => setSession({ userId }, null),
    signOut: () => setSession(null, null),
    expireSession: () => setSession(null, { isAccountDeleted: false }),
    listDraftTexts: () => editor.drafts.visibleDrafts.map(({ content }) => content.params.text),
  };
}
