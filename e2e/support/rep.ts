import { expect, type Page } from '@playwright/test';
import type { Credentials } from '@vanround/domain';

type Name = string | RegExp;

export type Rep = ReturnType<typeof repOn>;

/** What a rep can do with the phone. Screens lower in the stack are out of reach. */
export function repOn(page: Page) {
  const button = (name: Name) => page.getByRole('button', { name, exact: true }).last();
  const field = (name: Name) =>
    page
      .getByRole('textbox', { name, exact: true })
      .or(page.getByRole('searchbox', { name, exact: true }))
      .last();
  const text = (words: Name) => page.getByText(words).filter({ visible: true }).first();

  const tap = (name: Name) => button(name).click();
  const type = (name: Name, value: string) => field(name).fill(value);

  async function signIn({ companyCode, username, password }: Credentials) {
    await type('Company code', companyCode);
    await type('Username', username);
    await type('Password', password);
    await tap('Sign in');
    await expect(button('Settings')).toBeVisible();
  }

  async function goHome() {
    while (!(await button('Settings').isVisible())) await tap('Back');
  }

  async function openCustomer(name: string) {
    await tap('Customers');
    await type('Search customers', name);
    await tap(new RegExp(name));
  }

  async function startSale(customer: string, documentType: string) {
    await openCustomer(customer);
    await tap('New sale document');
    await page.getByRole('dialog').getByText(documentType, { exact: true }).click();
  }

  async function addProduct(name: string, quantity: number) {
    await tap('Add product');
    await type('Search products', name);
    await tap(`Add ${name}`);
    for (let added = 1; added < quantity; added++) await tap(`One more ${name}`);
    await tap('Done');
  }

  return {
    button,
    field,
    text,
    tap,
    type,
    tick: (name: Name) => page.getByRole('checkbox', { name }).click(),
    signIn,
    goHome,
    openCustomer,
    startSale,
    addProduct,
    loseSignal: () => page.context().setOffline(true),
    regainSignal: () => page.context().setOffline(false),
    restartApp: () => page.goto('/'),
  };
}
