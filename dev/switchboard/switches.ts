import { observable, type Observable } from '@vanround/mobile/src/utils/observable';

import type { NovitusSimulator } from '../novitus/simulator';

export interface Switch {
  label: string;
  hint: string;
  isOn: Observable<boolean>;
}

function switchFor(label: string, hint: string, onChange?: (isOn: boolean) => void): Switch {
  const isOn = observable(true);
  isOn.subscribe(() => onChange?.(isOn.get()));
  return { label, hint, isOn };
}

export function createSwitches(fiscalPrinter: NovitusSimulator) {
  return {
    network: switchFor('Network', 'For the preview. On a phone, use flight mode.'),
    printer: switchFor('Printer', 'Prints into the tray below.'),
    fiscalPrinter: switchFor(
      'Fiscal printer',
      'Its address in Settings is demo-printer.',
      (isOn) => (isOn ? fiscalPrinter.switchOn() : fiscalPrinter.switchOff()),
    ),
    fiscalPaper: switchFor(
      'Fiscal paper',
      'A waiting receipt prints once paper is back.',
      (isOn) => (isOn ? fiscalPrinter.loadPaper() : fiscalPrinter.runOutOfPaper()),
    ),
  };
}
