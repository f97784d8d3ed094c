const MAX_PAGE_SIZE = 500;

/** Returns the items of every page of a cursor-paged list. */
export async function fetchAllPages(client, url, params = {}) {
  const items = [];
  let cursor;
  do {
    const page = await client.sendRequest({
      method: 'GET',
      url,
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
