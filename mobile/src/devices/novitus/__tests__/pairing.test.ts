import { startNovitusSimulator } from '@vanround/dev/novitus/simulator';
import { testPhone } from '@vanround/dev/testing';

import { createNovitusPrinter } from '../novitusPrinter';

let printer;
let phone;
beforeEach(async () => {
  printer = await startNovitusSimulator();
  phone = testPhone({});
});
afterEach(() => printer.stop());

/** Each call is made by a freshly started app. */
function pair(address = printer.url) {
  return createNovitusPrinter(phone.launch().devices).readVatLetters(address);
}

test("an address typed without http:// gives the printer's VAT letters", async () => {
  expect(await pair(` 127.0.0.1:${printer.port} `)).toContainEqual({ letter: 'A', rate: '23' });
});

test('text that is no address gets an example of one', async () => {
  await expect(pair('the printer')).rejects.toThrow('such as 192.168.1.50');
});

test('an address at which nothing answers fails after 5 s, saying what to check', async () => {
  const request = phone.network.hold('GET /api/v1/token');
  const pairing = pair();
  await request.reached;

  phone.clock.advance(5_000);

  await expect(pairing).rejects.toThrow('switched on, and on the same network');
});

test("a router's web page is not taken for a printer", async () => {
  phone.network.answerWith('GET /api/v1/token', { status: 200, body: '<html>Router</html>' });

  await expect(pair()).rejects.toThrow('not a Novitus fiscal printer');
});

test('an expired token is renewed, also after a restart, without using up a new one', async () => {
  await pair();
  printer.expireTokens();

  await pair();

  expect(printer.tokensIssued).toBe(1);
});

test('a printer that issues no more tokens says how to unblock it', async () => {
  printer.exhaustTokenLimit();

  await expect(pair()).rejects.toThrow('service menu');
});

test("a check that fails leaves nothing in the printer's queue", async () => {
  printer.runOutOfPaper();

  await expect(pair()).rejects.toThrow('No paper');

  expect(printer.countQueued()).toBe(0);
});

test("no answer also points to an iPhone's Local Network permission", async () => {
  printer.switchOff();

  await expect(pair()).rejects.toThrow('Local Network');
});
