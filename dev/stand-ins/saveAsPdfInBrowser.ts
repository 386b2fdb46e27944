import type { Printout } from '@/printouts/page';

/** A browser has no share sheet, but its print dialog saves a PDF named after the page's title. */
export async function saveAsPdfInBrowser({ html }: Printout): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  if (!tab) throw new Error('Allow pop-ups for the preview, then try again.');
  tab.addEventListener('load', () => tab.print());
}
