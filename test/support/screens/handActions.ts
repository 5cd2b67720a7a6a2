import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import { createDraftRecord, saveDraft } from '@poker-journal/storage/hands/drafts';
import type { HandInput } from '@poker-journal/storage/hands/hands';
import { startSession } from '@poker-journal/storage/sessions/sessions';
import { addHand } from '../handBuilders.ts';
import { buildLiveSession } from '../sessionBuilders.ts';
import { pressButton, typeAmount } from './actions.ts';
import { createTestDevice } from './testDevice.tsx';

/** Returns a device, not yet launched, with a live 2/5 session. */
export async function createDeviceWithSession() {
  const device = await createTestDevice();
  return { ...device, sessionId: await startSession(device.store, buildLiveSession()) };
}

export async function openDraft(draft: HandDraft) {
  const device = await createDeviceWithSession();
  const record = await createDraftRecord(device.store, device.sessionId);
  await saveDraft(device.store, { ...record, draft });
  await device.launchApp(`/hand/${record.id}/edit`);
  return device;
}

export async function openHand(overrides: Partial<HandInput> = {}) {
  const device = await createDeviceWithSession();
  const handId = await addHand(device.store, device.sessionId, overrides);
  await device.launchApp(`/hand/${handId}`);
  return { ...device, handId };
}

/** Opens the keypad with the button called name, and submits text. */
export async function enterAmount(name: string | RegExp, text: string) {
  await pressButton(name);
  await typeAmount(text);
  await pressButton('Done');
}
