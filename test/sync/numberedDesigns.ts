import { getDesignKey } from '@label-designer/api/fileKeys';
import { createDesign } from '@label-designer/app/src/features/designs/design/deriveDesign';
import { serializeDesign } from '@label-designer/app/src/features/designs/design/designJson';
import { computeHash } from '@label-designer/app/src/features/designs/design/revision';
import { addSourceTag } from '@label-designer/app/src/features/designs/thumbnails/pngSourceTag';
import { createContent, PIXEL_PNG, USER_ID } from './createTestLibrary';

/** "Design 1" to "Design `count`", the last being the newest. */
export function createNumberedDesigns(count: number, ownerId: string) {
  return Array.from({ length: count }, (_, index) =>
    createDesign(createContent(`Desk ${index + 1}`), {
      id: `design-${index + 1}`,
      ownerId,
      name: `Design ${index + 1}`,
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    }),
  );
}

/** Stores numbered designs on the server, with their thumbnails. */
export async function putServerDesigns(
  fileStore,
  count: number,
  { userId = USER_ID, idToken = USER_ID } = {},
) {
  for (const design of createNumberedDesigns(count, userId)) {
    await fileStore.putFile(
      idToken,
      getDesignKey(userId, design.id),
      new TextEncoder().encode(serializeDesign(design)),
    );
    await fileStore.putFile(
      idToken,
      design.thumbnailKey,
      addSourceTag(PIXEL_PNG, computeHash(design.params)),
    );
  }
}
