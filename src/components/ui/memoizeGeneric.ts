import { memo, type ReactNode } from 'react';

/** React's `memo`, typed so that a generic component keeps its type parameters. */
export const memoizeGeneric = memo as <Component extends (props: never) => ReactNode>(
  component: Component,
  arePropsEqual?: (previousProps: unknown, nextProps: unknown) => boolean,
) => Component;
