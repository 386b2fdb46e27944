import { act, screen } from '@testing-library/react-native';
import { openCompany, startDay, testPhone } from '@vanround/dev/testing';
import { openApp, see, signIn, tap } from '@vanround/dev/testing/screens';

async function installApp() {
  const company = await openCompany();
  const phone = testPhone(company);
  await openApp(phone, '/');
  return { phone, rep: company.rep };
}

test('a blank field is pointed out', async () => {
  const { rep } = await installApp();

  await signIn({ ...rep, username: '  ' });

  await see('Enter your username');
});

test('wrong details are refused, and stay in the form', async () => {
  const { rep } = await installApp();

  await signIn({ ...rep, password: 'not the password' });

  await see('Invalid credentials');
  expect(screen.getByLabelText('Username')).toHaveDisplayValue(rep.username);
});

test('a server that takes over 15 seconds can be retried', async () => {
  const { phone, rep } = await installApp();
  const login = phone.network.hold('POST /auth/login');
  await signIn(rep);
  await login.reached;

  await act(async () => phone.clock.advance(15_000));
  await tap('Retry');

  await see('Good morning');
});

test('the first sync shows its progress before Home', async () => {
  const { phone, rep } = await installApp();
  const tasks = phone.network.hold('GET /sync/tasks');

  await signIn(rep);
  await see('Getting your round ready');
  tasks.release();

  await see('Good morning');
});

test('a stored session opens Home while the server is silent', async () => {
  const { phone } = await startDay();
  phone.network.hold('GET /');

  await openApp(phone, '/');

  await see('Synced 09:00');
});

test('a session that the office ends returns to sign-in, with the username filled in', async () => {
  const { phone, company } = await startDay();
  await company.endSessions();

  await openApp(phone, '/customers');

  await see(/Your session has ended/);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue(company.rep.username);
});
