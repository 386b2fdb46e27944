export const OTHER_REASON = 'Other';

export const DEFAULT_NOT_DONE_REASONS = [
  'Closed',
  'Contact away',
  'Refused',
  'No stock',
  'Out of time',
];

/** What the rep picks from. "Other" is always there, and last. */
export function reasonChoices(companyReasons: readonly string[]): string[] {
  const listed = companyReasons.length > 0 ? companyReasons : DEFAULT_NOT_DONE_REASONS;
  return [...new Set(listed.filter((reason) => reason !== OTHER_REASON)), OTHER_REASON];
}

export interface Outcome {
  reason?: string | null;
  reasonDetails?: string | null;
}

export interface ReasonProblem {
  field: keyof Outcome;
  message: string;
}

export function findReasonProblem({ reason, reasonDetails }: Outcome): ReasonProblem | null {
  if (!reason?.trim()) return { field: 'reason', message: 'Choose a reason' };
  if (reason.trim() === OTHER_REASON && !reasonDetails?.trim()) {
    return { field: 'reasonDetails', message: 'Say what happened' };
  }
  return null;
}

/** "Closed: Back on Monday". With "Other", the details say it all. */
export function describeReason({ reason, reasonDetails }: Outcome): string {
  const parts = reason === OTHER_REASON ? [reasonDetails] : [reason, reasonDetails];
  return parts.filter(Boolean).join(': ');
}
