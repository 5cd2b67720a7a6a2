import { expect, it } from 'vitest';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { addPastSession } from './sessions.ts';
import { findVenueByName, listVenues, renameVenue } from './venues.ts';

async function createStoreWithVenues(...venueNames: string[]) {
  const store = await createTestStore();
  for (const venueName of venueNames) await addPastSession(store, buildEndedSession({ venueName }));
  return store;
}

it('treats names that differ in case, width or outer spaces as one venue', async () => {
  const store = await createStoreWithVenues('River Club', ' river club ', 'Ｒｉｖｅｒ Club');

  expect(await listVenues(store)).toMatchObject([{ name: 'River Club', sessionCount: 3 }]);
});

it('merges a venue that is renamed to the name of another', async () => {
  const store = await createStoreWithVenues('River Club', 'The River');
  const venue = findVenueByName(await listVenues(store), 'The River');

  await renameVenue(store, venue.id, 'River Club');

  expect(await listVenues(store)).toMatchObject([{ name: 'River Club', sessionCount: 2 }]);
});

it('stores a name that looks like SQL as text', async () => {
  const store = await createStoreWithVenues("Joe's'); drop table venues; --");

  expect(await listVenues(store)).toMatchObject([{ name: "Joe's'); drop table venues; --" }]);
});
