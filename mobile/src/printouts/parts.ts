import type { Buyer } from '@vanround/domain';

import { html, type Content, type Html } from './html';

export type Pair = [label: string, value: string | null | undefined | false];

const hasValue = ([, value]: Pair) => Boolean(value);

/** Labelled values. A pair without a value is left out. */
export function facts(pairs: Pair[]): Html {
  const fact = ([label, value]: Pair) =>
    html`<div>
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="facts">${pairs.filter(hasValue).map(fact)}</dl>`;
}

/** Sums that lead to one large figure. A pair without a value is left out. */
export function totals(steps: Pair[], grand: Pair): Html {
  const cells = ([label, value]: Pair) =>
    html`<span>${label}</span> <span class="number">${value}</span>`;
  return html`<div class="totals">
    ${steps.filter(hasValue).map((step) => html`<div>${cells(step)}</div>`)}
    <div class="grand">${cells(grand)}</div>
  </div>`;
}

export function section(title: string | null, content: Content): Html {
  return html`<section>${title && html`<h3>${title}</h3>`} ${content}</section>`;
}

/** Text with a smaller line under it, for a cell. */
export function withDetail(text: Content, detail: string | null): Html {
  return html`${text} ${detail && html`<small>${detail}</small>`}`;
}

/** A labelled paragraph that keeps its line breaks. Nothing, if there is no text. */
export function passage(label: string, text: string | null): Content {
  return (
    text &&
    html`<section class="passage">
      <h2>${label}</h2>
      <p class="lines">${text}</p>
    </section>`
  );
}

export function addressOf({ address, taxId }: Partial<Buyer>): Html {
  return html`<p class="lines">${address}</p>
    ${taxId && html`<p>Tax ID ${taxId}</p>`}`;
}

export type Party = Partial<Buyer> & { role: string; name: string };

export function parties(named: Party[]): Html {
  const block = (party: Party) =>
    html`<section>
      <h2>${party.role}</h2>
      <b>${party.name}</b> ${addressOf(party)}
    </section>`;
  return html`<div class="parties">${named.map(block)}</div>`;
}

export function signatures(first: string, second: string): Html {
  return html`<div class="signatures"><small>${first}</small> <small>${second}</small></div>`;
}

/** Keeps its parts on one A4 page, so that nobody signs a sheet with nothing else on it. */
export function together(parts: Content[]): Html {
  return html`<div class="together">${parts}</div>`;
}
