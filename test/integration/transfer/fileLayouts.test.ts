import { readCsvTable } from '@poker-journal/journal/csv/csvTable';
import { describe, expect, it, vi } from 'vitest';
import { createInputFile, parseCompleteCsv } from '../../support/builders/inputFiles.ts';

const HEADER = 'Date,Venue,Profit';
const ROWS = ['2026-03-14,"Oak, Upstairs",1200.50', '2026-03-21,Pier 9,-80'];
const CLEAN_FILE = [HEADER, ...ROWS].join('\n');

describe('a file as people save it', () => {
  it.each([
    ['Windows line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['mixed line ends', `${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}\n`],
    ['a title and blank rows', `My results,,\n\n${HEADER}\n${ROWS[0]}\n,,\n  \n${ROWS[1]}`],
    ['a separator line', `sep=,\n${CLEAN_FILE}`],
    ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
    [
      'a section with another column order',
      `${HEADER}\n${ROWS[0]}\nProfit,Date,Venue\n-80,2026-03-21,Pier 9`,
    ],
    [
      'spaces after commas',
      'Date, Venue, Profit\n2026-03-14, "Oak, Upstairs", 1200.50\n2026-03-21, Pier 9, -80',
    ],
    ['tabs', 'DATE\tCASINO\tNET\n3/14/26\tOak, Upstairs\t$1,200.50\n3/21/26\tPier 9\t($80)'],
    [
      'German notation',
      'Datum;Ort;Gewinn\n14.03.2026;Oak, Upstairs;1.200,50\n21.03.2026;Pier 9;−80',
    ],
  ])('with %s gives the sessions of the clean file', async (_name, text) => {
    expect(await parseCompleteCsv(text)).toEqual(await parseCompleteCsv(CLEAN_FILE));
  });

  it('ignores a byte order mark', async () => {
    const table = await readCsvTable(createInputFile(`\uFEFF${CLEAN_FILE}`));
    expect(table.headers).toEqual(['Date', 'Venue', 'Profit']);
  });
});

describe('a skipped row', () => {
  it.each([
    ['Total,,1120.50', 'It’s a totals row, not a session.'],
    ['2026-12-31,Total,1120.50', 'It’s a totals row, not a session.'],
    [',Pier 9,50', 'It has no date.'],
    ['2026-02-30,Pier 9,50', 'Date “2026-02-30” can’t be read.'],
    ['2026-04-01,Pier 9,#REF!', 'Profit “#REF!” can’t be read.'],
    ['2026-04-01,Pier 9,', 'It needs a profit, or both a buy-in and a cash-out.'],
    ['2026-04-01,Pier 9,£50', 'GBP isn’t a supported currency.'],
    ['2026-04-01,Pier 9,1e15', 'Amounts go up to $10,000,000,000.'],
    ['2026-04-01,Pier 9,1,200', expect.stringContaining('more values than there are columns')],
    [`2026-04-01,${'x'.repeat(81)},5`, 'Venue can have up to 80 characters.'],
  ])('%s has its line and reason', async (row, reason) => {
    expect((await parseCompleteCsv(`${CLEAN_FILE}\n${row}`)).skippedRows).toEqual([
      { lineNumber: 4, reason },
    ]);
  });

  it('is numbered by the lines of the file, blank ones and those within a cell included', async () => {
    const text = 'Title\n\nDate,Profit,Notes\n2026-03-14,5,"one\ntwo"\nsoon,5,';
    expect((await parseCompleteCsv(text)).skippedRows[0].lineNumber).toBe(6);
  });
});

describe('readCsvTable', () => {
  it.each([
    ['an empty file', '', 'is empty'],
    ['a header alone', HEADER, 'no sessions'],
    ['JSON', '{"date": "2026-03-14", "profit": 5}', 'isn’t a CSV file'],
    ['prose', 'Won a bit last night', 'isn’t a CSV file'],
    ['an image', new Uint8Array([0x89, 0x50, 0x4e, 0x47]), 'isn’t a CSV file'],
    ['another encoding', Buffer.from(`${HEADER}\n2026-03-14,Café,5`, 'latin1'), 'CSV UTF-8'],
    ['an unmatched quote', `${HEADER}\n2026-03-14,"Oak,5\n${ROWS[1]}`, 'Line 2'],
    ['50,001 rows', HEADER + `\n${ROWS[1]}`.repeat(50_001), 'more than 50,000 rows'],
  ])('refuses %s with the cause', async (_name, content, cause) => {
    await expect(readCsvTable(createInputFile(content))).rejects.toMatchObject({
      userMessage: expect.stringContaining(cause),
    });
  });

  it('accepts 50,000 rows', async () => {
    const table = await readCsvTable(createInputFile(HEADER + `\n${ROWS[1]}`.repeat(50_000)));
    expect(table.rows).toHaveLength(50_000);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'large.csv', byteCount: 20 * 1024 * 1024 + 1, readBytes: vi.fn() };
    await expect(readCsvTable(file)).rejects.toThrow('byteCount (20971521)');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
