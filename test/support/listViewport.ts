/** The number of cells that every FlatList renders in Jest. A test file with long lists may lower it. */
export const listViewport = { cellCount: 200 };
