import type { Printout } from '@/printouts/page';

export interface PairedPrinter {
  name: string;
  url: string;
}

export interface Printer {
  /**
   * Asks which printer to remember, and gives null if the rep cancels. Absent where the system
   * asks for the printer at each print.
   */
  choose?(): Promise<PairedPrinter | null>;
  /** Without a paired printer the system's dialog opens. Cancelling it is not an error. */
  print(printout: Printout, paired?: PairedPrinter | null): Promise<void>;
}

export interface PageViewProps {
  printout: Printout;
}
