import { getDesignKey } from '@label-designer/api/fileKeys';
import { createDesign } from '@label-designer/app/src/features/designs/design/deriveDesign';
import { serializeDesign } from '@label-designer/app/src/features/designs/design/designJson';
import { createContent, USER_ID } from './createTestLibrary';

/** Stores "Design 1" to "Design `count`" on the server, the last being the newest. */
export async function putServerDesigns(
  fileStore,
  count: number,
  { userId = USER_ID, idToken = USER_ID } = {},
) {
  for (let number = 1; number <= count; number++) {
    const design = createDesign(createContent(`Desk ${number}`), {
      id: `design-${number}`,
      ownerId: userId,
      name: `Design ${number}`,
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString(),
    });
    await fileStore.putFile(
      idToken,
      getDesignKey(userId, design.id),
      new TextEncoder().encode(serializeDesign(design)),
    );
  }
}
