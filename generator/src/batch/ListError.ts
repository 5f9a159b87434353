import { MAX_LABEL_COUNT } from './batchList';

/** A list that cannot be read. `message` is shown to the user, and says what to do instead. */
export class ListError extends Error {
  override name = 'ListError';
}

export const TOO_MANY_LABELS_MESSAGE = `A batch can have up to ${MAX_LABEL_COUNT.toLocaleString('en-GB')} labels. Split the list into shorter ones.`;
