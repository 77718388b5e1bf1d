export const WIDGET_TASK_COUNT = 3;
export const WIDGET_TIMELINE_DAY_COUNT = 45;

/** Followed by a route, this opens the app. It must match `scheme` in app.config.ts. */
export const DEEP_LINK_PREFIX = 'halloktown://';
