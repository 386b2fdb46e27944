const SHOWN_FOR_MS = 4000;

/** A word from a stand-in, drawn over the app like one of the phone's own notifications. */
export function showBrowserNote(text: string): void {
  const note = document.createElement('output');
  note.textContent = text;
  document.body.append(note);
  setTimeout(() => note.remove(), SHOWN_FOR_MS);
}
