import { html } from '../html';

test('a value is escaped', () => {
  const name = '"A & B" <script>';

  expect(html`<p>${name}</p>`.markup).toBe('<p>&#34;A &#38; B&#34; &#60;script&#62;</p>');
});

test('a nested template is not escaped a second time', () => {
  const inner = html`<b>${'A & B'}</b>`;

  expect(html`<p>${[inner]}</p>`.markup).toBe('<p><b>A &#38; B</b></p>');
});

test('an absent value prints nothing, but a zero prints', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});
