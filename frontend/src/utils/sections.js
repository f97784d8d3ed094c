/**
 * Groups sorted `items` by `getSectionKey`, and returns one list row for each item with its position in its
 * section. Rows stay flat so that a virtualized list can recycle them.
 */
export function buildSectionRows(items, getSectionKey) {
  const sectionKeys = items.map(getSectionKey);

  return items.map((item, index) => ({
    item,
    isFirst: sectionKeys[index] !== sectionKeys[index - 1],
    isLast: sectionKeys[index] !== sectionKeys[index + 1],
  }));
}
