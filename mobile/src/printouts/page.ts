import type { Account, Format } from '@vanround/domain';

import { html, type Content } from './html';
import { PAPERS, type Paper } from './paper';
import { addressOf } from './parts';
import { stylesFor } from './styles';

export interface PrintContext {
  account: Pick<Account, 'user' | 'company' | 'warehouses'>;
  format: Format;
  paper: Paper;
}

export interface Printout {
  /** "Invoice INV/07A/00041" */
  name: string;
  html: string;
  paper: Paper;
}

/** Warns that a page is not what it would otherwise be taken for. */
export interface Stamp {
  title: string;
  text: string;
}

interface Page {
  title: string;
  /** Its number, or the days that it covers. */
  reference: string;
  stamp?: Stamp | null;
  body: Content;
}

const PIXELS_PER_POINT = 96 / 72;

/** A whole page under the company's letterhead. It loads nothing and runs nothing. */
export function page({ account: { company }, paper }: PrintContext, content: Page): Printout {
  const { title, reference, stamp, body } = content;
  const name = `${title} ${reference}`;

  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta
          name="viewport"
          content="width=${Math.round(PAPERS[paper].width * PIXELS_PER_POINT)}"
        />
        <meta name="format-detection" content="telephone=no, address=no, date=no" />
        <title>${name}</title>
        ${stylesFor(paper)}
      </head>
      <body>
        <main>
          <header>
            <div>
              <p class="company">${company.name}</p>
              ${addressOf(company)}
            </div>
            <hgroup>
              <h1>${title}</h1>
              <p>${reference}</p>
            </hgroup>
          </header>
          ${stamp && html`<p class="stamp"><b>${stamp.title}</b> ${stamp.text}</p>`} ${body}
        </main>
      </body>
    </html>`;
  return { name, html: markup, paper };
}
