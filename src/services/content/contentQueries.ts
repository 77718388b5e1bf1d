import { createContext } from 'react';
import type { ContentBundle } from '../../utils/content/bundleSchema';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseStatus } from '../database/useDatabaseStatus';
import { useRequiredContext } from '../useRequiredContext';
import { builtInContent, readContent } from './contentRepository';

export const contentQueryKey = ['content'];

/** Returns the built-in bundle while the database is unavailable, so that Emergency always opens. */
export function useContentQuery(): ContentBundle {
  const databaseStatus = useDatabaseStatus();
  return useDatabaseQuery([...contentQueryKey, databaseStatus], (database) =>
    databaseStatus === 'ready' ? readContent(database) : builtInContent,
  );
}

export const ContentContext = createContext<ContentBundle | null>(null);

/** Reads the root's single query through a context, which is cheap enough for every row of a list. */
export function useContent(): ContentBundle {
  return useRequiredContext(ContentContext, 'ContentContext');
}
