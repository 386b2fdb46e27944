import type { Credentials } from '@vanround/domain';

export interface DemoLogin extends Credentials {
  description: string;
}

const password = 'harbour-demo';

export const NORTH_REP: DemoLogin = {
  companyCode: 'HARBOUR',
  username: 'van07',
  password,
  description: 'Aoife Brennan, on the north rounds',
};

export const SOUTH_REP: DemoLogin = {
  companyCode: 'HARBOUR',
  username: 'van12',
  password,
  description: 'Tomasz Wójcik, on the south rounds',
};

export const NEW_COMPANY_REP: DemoLogin = {
  companyCode: 'EMPTY',
  username: 'van01',
  password,
  description: 'A company with no data yet',
};

export const DEMO_LOGINS = [NORTH_REP, SOUTH_REP, NEW_COMPANY_REP] as const;

export const DEMO_ADMIN_PIN = '246810';

export function demoErpKey(companyCode: string): string {
  return `${companyCode.toLowerCase()}-demo-erp-key`;
}
