import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import { describe, expect, it } from 'vitest';
import { parseCompleteCsv, parseCsv } from '../../support/builders/inputFiles.ts';

/** Parses one row dated 2026-03-14. */
function parseRow(headers, cells, settings) {
  return parseCompleteCsv(`Date,${headers}\n2026-03-14,${cells}`, settings);
}

async function listProfits(headers, rows) {
  return (await parseRow(headers, rows.join('\n2026-03-14,'))).sessions.map(({ profit }) => profit);
}

describe('profit', () => {
  it.each([
    ['Buy-in,Cash out', '200,500', 300],
    ['In,Out', '200,500', 300],
    ['Buy-in,Cash out', '-200,500', 300],
    ['Buy-in,Rebuys,Cash out', '200,100,500', 200],
    ['Buy-in,Rebuy 1,Rebuy 2,Add-on,Cash out', '200,100,50,20,500', 130],
    ['Buy-in,Rebuy 1,Rebuy 2,Total rebuys,Cash out', '200,100,50,150,500', 150],
    ['Buy-in,Add-on,Cash out', '20,5,50', 25],
    ['Buy-in,Rebuy,Total buy-in,Cash out', '200,100,300,500', 200],
    ['Type,Buy-in,Rebuys,Prize', 'MTT,100,2,500', 200],
    ['Type,Buy-in,Bullets,Prize', 'MTT,100,2,500', 300],
    ['Type,Buy-in,Cash out,Prize', 'MTT,100,0,500', 400],
    ['Type,Buy-in,Winnings', 'MTT,100,', -100],
    ['Buy-in,Cash out,Total profit', '200,500,9000', 300],
    ['Amount Won/Lost', '-40', -40],
    ['Buy-in,Winnings', '200,500', 300],
    ['Buy-in,Winnings', '200,-50', -50],
    ['Winnings,Hours', '500,2', 500],
    ['Won,Lost', '0,120', -120],
    ['Won,Lost', ',120', -120],
    ['W/L,Amount', 'L,120', -120],
    ['Total profit,Profit (bb),Profit,$/hr', '9000,60,120,30', 120],
    ['Buyin,Cashed Out,Net', '200,500,', 300],
    ['Buy-in 1,Buy-in 2,Buy-in #3,Cash out', '200,200,50,500', 50],
    ['Buy-in,Rebuy,Cash out', '$10,$4,$30', 16],
    ['Buy-in,Fee,Prize,Bounties', '200,20,450,100', 330],
    ['Buy-in,Entry fee,Prize', '200,200,450', 250],
    ['Buy-in,Cash out', ' 200.00 , -   ', -200],
    ['Type,Amount', 'Loss,120', -120],
    ['Won?,Amount', 'No,120', -120],
    ['輸贏,金額', '輸,120', -120],
    ['Result', 'Won 120', 120],
    ['Result', 'Lost $120', -120],
    ['Currency,In,Out,Profit ($)', '$,200,500,280', 280],
    ['Profit (k)', '1.2', 1200],
    ['Profit (k)', '1.2k', 1200],
    ['Profit ($000)', '3', 3000],
    ['buy_in_cents,cash_out_cents', '20000,50000', 300],
  ])('under %s with %s is $%d', async (headers, cells, expected) => {
    expect((await parseRow(headers, cells)).sessions[0].profit).toBe(expected * 100);
  });

  it.each([
    ['a running total', 'Result,Net', ['100,100', '-300,-200', '500,300']],
    ['a running total, newest first', 'Result,Net', ['100,300', '-300,200', '500,500']],
    ['a running total of the amounts', 'In,Out,Net', ['200,300,100', '300,0,-200', '200,700,300']],
    ['a blank prize', 'Buy-in,Prize', ['200,300', '300,', '200,700']],
    ['an outcome beside signed amounts', 'Won?,Profit', ['No,100', 'No,-300', 'Yes,500']],
  ])('is that of each session in a file with %s', async (_name, headers, rows) => {
    expect(await listProfits(headers, rows)).toEqual([10_000, -30_000, 50_000]);
  });

  it('is derived from a Result column that holds the cash-out', async () => {
    expect(await listProfits('Buy-in,Result', ['2,5', '3,0', '2,0'])).toEqual([300, -300, -200]);
  });

  it('is stored as imported where it disagrees with the amounts', async () => {
    const [session] = (await parseRow('Buy-in,Cash out,Profit', '200,500,280')).sessions;
    expect(session).toMatchObject({ buyIn: 20_000, cashOut: 50_000, importedProfit: 28_000 });
  });

  it('is derived where it agrees with the amounts', async () => {
    expect(
      (await parseRow('Buy-in,Cash out,Profit', '200,500,300')).sessions[0].importedProfit,
    ).toBeNull();
  });

  it('shows that a buy-in includes the rebuys', async () => {
    const [session] = (await parseRow('Buy-in,Rebuy,Cash out,Profit', '300,100,500,200')).sessions;
    expect(session).toMatchObject({ buyIn: 20_000, rebuyAmounts: [10_000], importedProfit: null });
  });

  it.each([
    ['Buy-in,Rebuys,Cash out', '200,1,500', 'counts rebuys'],
    ['Buy-in,Rebuy amount,Cash out', '200,lots,500', 'Rebuy amount “lots”'],
    ['Buy-in,Cash out', '€200,$500', 'mixes EUR and $'],
  ])('is not guessed under %s with %s', async (headers, cells, reason) => {
    expect((await parseRow(headers, cells)).skippedRows[0].reason).toContain(reason);
  });
});

describe('time played', () => {
  it.each([
    ['Start,End', '21:00,02:30', 330],
    ['In,Out', '9pm,2:30am', 330],
    ['Start,End,Break', '21:00,02:30,30', 300],
    ['Start,End,Break', '21:00,02:30,1800', 300],
    ['Start,End,Break', '21:00,02:30,0:30:00', 300],
    ['Start,End,Hours', '21:00,02:30,5', 300],
    ['Start,End,Hours', '21:00,02:40,5.7', 340],
    ['Start time,End date,End time', '21:00,2026-03-16,03:00', 1800],
    ['Duration (min)', '20', 20],
    ['Duration', '0.1875', 270],
    ['Hours,Minutes', '4,30', 270],
    ['Hours,Minutes', '4,240', 240],
    ['Start,End,Break,Duration', '21:00,02:30,0:30,5:30', 300],
    ['Time', '4:30', 270],
    ['Time,Hours', '19:30,4', 240],
    ['Time,Hours', '7:30,4', 240],
  ])('under %s with %s is %d minutes', async (headers, cells, expected) => {
    const [session] = (await parseRow(`${headers},Profit`, `${cells},5`)).sessions;
    expect(session.durationMs).toBe(expected * MINUTE_MS);
  });

  it('comes from a date range', async () => {
    const text = 'Date,Profit\n"March 14, 2026 7:00 PM → March 15, 2026 1:00 AM",5';
    expect((await parseCompleteCsv(text)).sessions[0].durationMs).toBe(360 * MINUTE_MS);
  });

  it('is not guessed from 12-hour times without AM or PM', async () => {
    const [session] = (await parseRow('Start,End,Profit', '7:00,1:00,5')).sessions;
    expect(session).toMatchObject({
      durationMs: null,
      warnings: ['The start and end need AM or PM.'],
    });
  });

  it('is left out with a warning if its cell is invalid', async () => {
    const result = await parseCompleteCsv('Date,Hours,Profit\n2026-03-14,4,5\n2026-03-15,ages,7');
    expect(result.sessions[1]).toMatchObject({ durationMs: null, profit: 700 });
    expect(result.incompleteRows).toEqual([
      { lineNumber: 3, reason: 'Time played “ages” can’t be read.' },
    ]);
  });
});

describe('currency', () => {
  it.each([
    ['Profit', '5', 'EUR', 'EUR'],
    ['Profit', '$5', 'EUR', 'USD'],
    ['Profit', '$5', 'HKD', 'HKD'],
    ['Profit', '₩5', 'USD', 'KRW'],
    ['손익(만원)', '5', 'USD', 'KRW'],
    ['Profit (NT$)', '5', 'USD', 'TWD'],
    ['Profit,Currency', '5,eur', 'USD', 'EUR'],
    ['Profit,Currency', '$5,HKD', 'USD', 'HKD'],
    ['Profit,Stakes', '5,€1/€2', 'USD', 'EUR'],
  ])('under %s with %s and default %s is %s', async (headers, cells, currency, expected) => {
    expect((await parseRow(headers, cells, { currency })).sessions[0].currency).toBe(expected);
  });

  it('of a row without a symbol is the one that at least half of the rows name', async () => {
    const { sessions } = await parseCompleteCsv('Date,Profit\n2026-03-14,€50\n2026-03-15,0');
    expect(sessions.map(({ currency }) => currency)).toEqual(['EUR', 'EUR']);
  });

  it('is not taken from a converted profit column', async () => {
    const [session] = (await parseRow('Currency,Profit (USD),Profit', 'JPY,100,15000')).sessions;
    expect(session).toMatchObject({ currency: 'JPY', profit: 15_000 });
  });

  it('is that of the amounts if the only profit column is converted', async () => {
    const [session] = (await parseRow('Currency,In,Out,Profit (USD)', 'JPY,5000,20000,100'))
      .sessions;
    expect(session).toMatchObject({ currency: 'JPY', profit: 15_000 });
  });

  it('is preselected from a code in the title', async () => {
    const { sessions } = await parseCompleteCsv('Poker 2026 (HKD)\nDate,Profit\n2026-03-14,5');
    expect(sessions[0]).toMatchObject({ currency: 'HKD', isCurrencyAssumed: true });
  });

  it('is not guessed where the header and the currency column disagree', async () => {
    expect((await parseRow('Currency,Profit (USD)', 'JPY,100')).skippedRows[0].reason).toBe(
      'It mixes JPY and USD.',
    );
  });
});

describe('game and blinds', () => {
  it.each([
    ['Stakes', '1-3 NL', { game: 'NL', smallBlind: 100, bigBlind: 300 }],
    ['Blinds', '$0.25/$0.50', { game: '', smallBlind: 25, bigBlind: 50 }],
    ['Game', 'PLO5 5/5/10', { game: 'PLO5', smallBlind: 500, bigBlind: 500 }],
    ['Game,Limit', 'Omaha,Pot Limit', { game: 'Pot Limit Omaha' }],
    ['BB', '2', { smallBlind: null, bigBlind: 200 }],
    ['Game,Tournament,Stakes', 'NLH,true,150', { game: 'Tournament', bigBlind: null }],
    ['Game,Tournament', 'NLH,false', { game: 'NLH' }],
  ])('under %s with %s', async (headers, cells, expected) => {
    expect((await parseRow(`${headers},Profit`, `${cells},5`)).sessions[0]).toMatchObject(expected);
  });

  it('skips a deposit', async () => {
    expect((await parseRow('Type,Profit', 'Deposit,500')).skippedRows[0].reason).toBe(
      '“Deposit” isn’t a session.',
    );
  });
});

describe('a file without a Date column', () => {
  it('takes the times from Start Date and End Date', async () => {
    const text =
      'Start Date,End Date,Buyin,Cashed Out\n03/14/2026 21:00:00,03/15/2026 01:00:00,200,260';
    expect((await parseCompleteCsv(text)).sessions[0].durationMs).toBe(240 * MINUTE_MS);
  });

  it('finds the dates under an unknown name', async () => {
    const [session] = (await parseCompleteCsv('Night,Profit\n2026-03-14,5')).sessions;
    expect(session.writtenStart).toBe(Date.UTC(2026, 2, 14));
  });

  it('keeps the offset of an ISO time', async () => {
    const [session] = (await parseCompleteCsv('start;profit\n2026-03-14T21:00:00+08:00;5'))
      .sessions;
    expect(session).toMatchObject({
      startedAt: Date.parse('2026-03-14T13:00Z'),
      utcOffsetMinutes: 480,
    });
  });
});

describe('a file that needs an answer', () => {
  it.each([
    [
      'Date,Profit\n03/04/2026,5',
      { question: { setting: 'dateOrder', exampleCell: '03/04/2026' } },
    ],
    [
      'Date,Profit\n2026-03-04,1.234',
      { question: { setting: 'decimalSeparator', exampleCell: '1.234' } },
    ],
    ['Venue,Profit\nOak,5', { status: 'missingColumn', field: 'date' }],
    ['Date,Buy-in\n2026-03-04,5', { status: 'missingColumn', field: 'profit' }],
  ])('%j gives no session', async (text, expected) => {
    expect(await parseCsv(text)).toMatchObject(expected);
  });

  it('takes the date order from a session that ends on the next day', async () => {
    const text = 'Start,End,Profit\n03/04/2026 19:00,03/05/2026 01:00,5';
    expect((await parseCompleteCsv(text)).sessions[0].writtenStart).toBe(Date.UTC(2026, 2, 4, 19));
  });

  it('takes the date order from the header', async () => {
    const [session] = (await parseCompleteCsv('Date (dd/mm/yyyy),Profit\n03/04/2026,5')).sessions;
    expect(session.writtenStart).toBe(Date.UTC(2026, 3, 3));
  });
});
