import { renderUnicodeCompact } from 'uqr';

import { DEMO_LOGINS } from '../demo/logins';

interface Addresses {
  phoneUrl: string;
  previewUrl: string;
  apiUrl: string;
  switchboardUrl: string;
}

export function welcome({ phoneUrl, previewUrl, apiUrl, switchboardUrl }: Addresses): string {
  const logins = DEMO_LOGINS.map((login) =>
    row(login.companyCode, login.username, login.password, login.description),
  );
  return [
    '',
    renderUnicodeCompact(phoneUrl),
    '',
    row('Expo Go', phoneUrl),
    row('Preview', previewUrl),
    row('Backend', apiUrl),
    row('Switchboard', switchboardUrl),
    '',
    row('Company code', 'Username', 'Password'),
    ...logins,
    '',
    'Vanround is running. Ctrl-C stops everything.',
    '',
  ].join('\n');
}

function row(...cells: string[]): string {
  return `  ${cells.map((cell) => cell.padEnd(14)).join(' ')}`.trimEnd();
}
