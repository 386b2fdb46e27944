import { PAPER_NAMES, PAPERS } from '@/printouts/paper';

export const paperOptions = PAPER_NAMES.map((value) => ({ value, label: PAPERS[value].label }));
