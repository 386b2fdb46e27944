import { openCompany, type CompanyData, type TestCompany } from './company';
import { testPhone, type PhoneOptions, type TestPhone } from './phone/testPhone';

/** A phone on which the rep has signed in and the first sync has ended, running without screens. */
export async function signedInPhone(
  company: Pick<TestCompany, 'apiUrl' | 'rep'>,
  options?: PhoneOptions,
): Promise<TestPhone> {
  const phone = testPhone(company, options);
  const result = await phone.signIn();
  if (!result.ok) throw new Error(`The rep could not sign in: ${result.message}`);
  await phone.sync.whenIdle();
  return phone;
}

/** Where most tests begin: a company with this data, and its rep's phone in step with it. */
export async function startDay(data?: CompanyData, options?: PhoneOptions) {
  const company = await openCompany(data);
  return { company, office: company.office, phone: await signedInPhone(company, options) };
}
