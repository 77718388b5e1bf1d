/** Ignores the screens below the current one, which stay in the DOM. */
export function findText(page, text, options = {}) {
  return page.getByText(text, options).filter({ visible: true });
}

/** Returns the pressable row whose title is `title`. */
export function findRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}
