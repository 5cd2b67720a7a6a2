import { deleteSession } from '@poker-journal/storage/sessions/deletedSessions';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { createBackup } from '@poker-journal/storage/transfer/backup';
import { importSessions } from '@poker-journal/storage/transfer/sessionImport';
import { fireEvent, screen } from 'expo-router/testing-library';
import { sql } from 'kysely';
import { createInputFile, parseCompleteCsv } from '../support/builders/inputFiles.ts';
import { buildEndedSession } from '../support/builders/sessionBuilders.ts';
import { pressButton, pressControl } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

const CSV_TEXT = `Date,Venue,Buy-in,Cash-out,Profit
2026-03-14,Pier 9,200,500,280
2026-03-21,Oak Room,200,120,-80
Total,,400,620,200`;

async function chooseCsv(device, text) {
  device.services.pickFile.mockResolvedValue(createInputFile(text));
  await pressButton('Choose a CSV file');
}

async function openPreview(text) {
  const device = await createTestDevice();
  await device.launchApp('/import');
  await chooseCsv(device, text);
  return device;
}

async function createDeviceWithPastSession() {
  const device = await createTestDevice();
  return { ...device, sessionId: await addPastSession(device.store, buildEndedSession()) };
}

describe('import', () => {
  test('leads from the empty Home to the imported sessions', async () => {
    const device = await createTestDevice();
    await device.launchApp();
    await pressButton('Import from another tracker');
    await chooseCsv(device, CSV_TEXT);
    await pressButton('Import 2 sessions');
    await pressButton(/Pier 9/);
    expect(await screen.findByText(/This profit comes from your imported file/)).toBeVisible();
  });

  test('previews the profit, the skipped row and the profit that disagrees', async () => {
    await openPreview(CSV_TEXT);
    expect(await screen.findByText('+$200')).toBeVisible();
    expect(screen.getByText('Line 4')).toBeVisible();
    expect(screen.getByText('Using the file’s profit for 1 session')).toBeVisible();
  });

  test('asks for an ambiguous date order', async () => {
    await openPreview('Date,Profit\n03/04/2026,5\n05/06/2026,7');
    await pressButton('Apr 3, 2026, Day first');
    expect(await screen.findByText('Jun 5, 2026')).toBeVisible();
  });

  test('asks for an ambiguous decimal separator', async () => {
    await openPreview('Date,Profit\n2026-03-14,€1.275\n2026-03-15,€25');
    await pressButton('€1275, Decimal comma');
    expect(await screen.findByText('+€1,300')).toBeVisible();
  });

  test('lets the player map an unknown column', async () => {
    await openPreview('Date,Damage\n2026-03-14,-75');
    await pressButton('Damage, e.g. -75, Left out');
    await pressControl('radio', 'Profit');
    expect(await screen.findByRole('button', { name: 'Import 1 session' })).toBeVisible();
  });

  test('lets the player replace the default currency', async () => {
    await openPreview(CSV_TEXT);
    await pressButton('Currency, USD');
    await pressControl('radio', /^EUR/);
    expect(await screen.findByText('+€200')).toBeVisible();
  });

  test('offers nothing to import from a file that is already imported', async () => {
    const device = await createTestDevice();
    await importSessions(device.store, (await parseCompleteCsv(CSV_TEXT)).sessions);
    await device.launchApp('/import');
    await chooseCsv(device, CSV_TEXT);
    expect(await screen.findByText('You already have 2 sessions from this file')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('says why a file is refused', async () => {
    await openPreview('');
    expect(await screen.findByText('This file is empty.')).toBeVisible();
  });

  test('keeps the preview if saving fails', async () => {
    const { store } = await openPreview(CSV_TEXT);
    await screen.findByText('+$200');
    await sql`pragma query_only = on`.execute(store.database);
    await pressButton('Import 2 sessions');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeVisible();
  });
});

describe('export', () => {
  test('shares the sessions as a CSV file with a byte order mark', async () => {
    const { services, launchApp } = await createDeviceWithPastSession();
    await launchApp('/settings');
    await pressButton(/^Export sessions/);
    expect(services.shareFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^poker-journal-sessions-2027-01-2\d\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringMatching(/^\uFEFFDate,.*\r\n2027-01-22,18:00:00,.*,River Club,/),
    });
  });

  test('says that an empty journal has no session to export', async () => {
    const { launchApp } = await createTestDevice();
    await launchApp('/settings');
    await pressButton(/^Export sessions/);
    expect(await screen.findByText('Finish a session first, then export it.')).toBeOnTheScreen();
  });

  test('is offered before deleting all data', async () => {
    const { services, launchApp } = await createDeviceWithPastSession();
    await launchApp('/delete-data');
    await pressButton('Export a backup first');
    expect(JSON.parse(services.shareFile.mock.calls[0][0].text).records).toHaveLength(2);
  });
});

describe('restore', () => {
  test('offers to bring back a session deleted since the backup', async () => {
    const { store, services, launchApp, sessionId } = await createDeviceWithPastSession();
    services.pickFile.mockResolvedValue(createInputFile((await createBackup(store)).text));
    await deleteSession(store, sessionId);
    await launchApp('/restore');
    await pressButton('Choose a backup');
    await fireEvent(await screen.findByLabelText('Bring back what I deleted'), 'valueChange', true);
    await pressButton('Restore');
    await screen.findByText('Backup restored');
    expect(await listSessions(store)).toMatchObject([{ id: sessionId }]);
  });
});
