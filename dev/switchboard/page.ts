import { html } from '@vanround/mobile/src/printouts/html';

import type { Switch } from './switches';

interface Board {
  switches: Record<string, Switch>;
  tray: { name: string }[];
  /** Totals are in cents. */
  fiscalReceipts: { total: number }[];
}

const styles = html`<style>
  :root {
    color-scheme: light dark;
    font:
      16px/1.4 system-ui,
      sans-serif;
  }
  body {
    max-width: 30rem;
    margin: 2rem auto;
    padding: 0 1rem;
  }
  h2 {
    margin-top: 2rem;
    font-size: 1.1rem;
  }
  small {
    display: block;
    opacity: 0.75;
  }
  form {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 1rem;
    padding: 0.75rem 0;
    border-bottom: 1px solid #8884;
  }
  button {
    flex: none;
    width: 4.5rem;
    height: 3rem;
    border: 0;
    border-radius: 1.5rem;
    background: #c22b2b;
    color: white;
    font: inherit;
    cursor: pointer;
  }
  button[aria-checked='true'] {
    background: #04724d;
  }
</style>`;

function switchRow([name, { label, hint, isOn }]: [string, Switch]) {
  const on = isOn.get();
  return html`<form method="post" action="/switches/${name}/${on ? 'off' : 'on'}">
    <span>${label} <small>${hint}</small></span>
    <button role="switch" aria-label="${label}" aria-checked="${String(on)}">
      ${on ? 'On' : 'Off'}
    </button>
  </form>`;
}

export function switchboardPage({ switches, tray, fiscalReceipts }: Board): string {
  const nothing = html`<small>Nothing yet. Reload after printing.</small>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>Vanround switchboard</title>
        ${styles}
      </head>
      <body>
        <h1>Switchboard</h1>
        ${Object.entries(switches).map(switchRow)}
        <h2>Printer’s tray</h2>
        ${tray.length === 0 && nothing}
        <ol>
          ${tray.map(({ name }, index) => html`<li><a href="/tray/${index}">${name}</a></li>`)}
        </ol>
        <h2>Fiscal receipts</h2>
        ${fiscalReceipts.length === 0 && nothing}
        <ol>
          ${fiscalReceipts.map(({ total }) => html`<li>Total ${(total / 100).toFixed(2)}</li>`)}
        </ol>
      </body>
    </html>`.markup;
}
