export const named = (server, ...names) =>
  Promise.all(names.map((displayName) => server.watcher({ displayName })));

/** A post's pin on the map. */
export const pinOf = (page, { species }) =>
  page.getByRole('button', { name: new RegExp(`^${species}, (Nest|Sighting), `) });

export async function bond(requester, addressee) {
  const { body: request } = await requester.post('/bonds', { addresseeId: addressee.id });
  await addressee.post(`/bonds/${request.id}/accept`);
}
