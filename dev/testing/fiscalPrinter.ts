import { startNovitusSimulator, type NovitusSimulator } from '../novitus/simulator';
import { startAppProcess } from './phone/appProcess';
import type { TestPhone } from './phone/testPhone';

/** A simulated fiscal printer on the phone's network. It is stopped with the phones, after the test. */
export async function startFiscalPrinter(phone: TestPhone): Promise<NovitusSimulator> {
  const printer = await startNovitusSimulator({ now: phone.clock.now });
  startAppProcess().own(() => void printer.stop());
  return printer;
}

/** The same, already paired for goods at 23% VAT. */
export async function pairFiscalPrinter(phone: TestPhone): Promise<NovitusSimulator> {
  const printer = await startFiscalPrinter(phone);
  await phone.session.settings.update({
    fiscalPrinter: { address: printer.url, vatLetters: { 23: 'A' } },
  });
  return printer;
}
