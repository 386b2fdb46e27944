import type { ErpSettings, ErpUser, Warehouse } from '@vanround/domain';

import { DEMO_ADMIN_PIN, NEW_COMPANY_REP, NORTH_REP, SOUTH_REP, type DemoLogin } from './logins';

const SHARED_SETTINGS = {
  adminPin: DEMO_ADMIN_PIN,
  currency: 'EUR',
  locale: 'en-IE',
  timeZone: 'Europe/Dublin',
};

export const HARBOUR_SETTINGS = {
  ...SHARED_SETTINGS,
  name: 'Harbour Provisions Ltd',
  address: 'Unit 6, Dock Road, Northquay',
  taxId: 'IE 3104857G',
  bankAccount: 'IE29 AIBK 9311 5212 3456 78',
  marginType: 'normal',
  minMarginPct: '15',
} satisfies ErpSettings;

export const NEW_COMPANY_SETTINGS = { ...SHARED_SETTINGS, name: 'Newgrove Trading Ltd' };

export interface DemoRep {
  id: string;
  name: string;
  area: string;
  van: Warehouse;
  login: DemoLogin;
}

function demoRep(login: DemoLogin, name: string, area: string): DemoRep {
  const vanNumber = login.username.replace('van', '');
  const van = { id: `VAN-${vanNumber}`, name: `Van ${vanNumber}` };
  return { id: login.username, name, area, van, login };
}

export const HARBOUR_REPS = [
  demoRep(NORTH_REP, 'Aoife Brennan', 'north'),
  demoRep(SOUTH_REP, 'Tomasz Wójcik', 'south'),
];

export const NEW_COMPANY_REPS = [demoRep(NEW_COMPANY_REP, 'Sam Carey', 'town')];

export const DEPOT: Warehouse = { id: 'DEPOT', name: 'Dock Road depot' };

export function userOf({ id, name, van, login }: DemoRep): ErpUser {
  return { id, name, username: login.username, password: login.password, warehouseId: van.id };
}
