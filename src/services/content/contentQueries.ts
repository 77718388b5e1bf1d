import type { ContentBundle } from '../../utils/content/bundleSchema';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseStatus } from '../database/useDatabaseStatus';
import { builtInContent, readContent } from './contentRepository';

export const contentQueryKey = ['content'];

/** Returns the built-in bundle while the database is unavailable, so that Emergency always opens. */
export function useContentQuery(): ContentBundle {
  const databaseStatus = useDatabaseStatus();
  return useDatabaseQuery([...contentQueryKey, databaseStatus], (database) =>
    databaseStatus === 'ready' ? readContent(database) : builtInContent,
  );
}
