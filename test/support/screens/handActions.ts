import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import { createDraftRecord, saveDraft } from '@poker-journal/storage/hands/drafts';
import type { HandInput } from '@poker-journal/storage/hands/hands';
import { addHand } from '../builders/handBuilders.ts';
import { createDeviceWithLiveSession } from './testDevice.tsx';

export async function openDraft(draft: HandDraft) {
  const device = await createDeviceWithLiveSession();
  const record = await createDraftRecord(device.store, device.sessionId);
  await saveDraft(device.store, { ...record, draft });
  await device.launchApp(`/hand/${record.id}/edit`);
  return device;
}

export async function openHand(overrides: Partial<HandInput> = {}) {
  const device = await createDeviceWithLiveSession();
  const handId = await addHand(device.store, device.sessionId, overrides);
  await device.launchApp(`/hand/${handId}`);
  return { ...device, handId };
}
