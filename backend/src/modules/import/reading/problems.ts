import { Refusal } from '../../../refusals';

export interface FileProblem {
  row: number;
  /** The file's own heading. Null for a fault of the whole row. */
  column: string | null;
  message: string;
}

export function describeProblem({ row, column, message }: FileProblem): string {
  return column === null ? `Row ${row}: ${message}` : `Row ${row}, column "${column}": ${message}`;
}

/** For a fault that keeps every row from being read. */
export function unreadable(reason: string): Refusal {
  return new Refusal(422, 'unreadable_file', reason);
}

const LONGEST_QUOTE = 60;

/** What is wrong with one cell. It is returned rather than thrown, as a file can have a million. */
export class BadCell {
  readonly message: string;

  constructor(text: string, fault: string) {
    const quote = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
    this.message = `${JSON.stringify(quote)} ${fault}`;
  }
}
