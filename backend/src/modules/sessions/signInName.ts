/** Company codes and usernames are compared in this form: without case or outer spaces. */
export function toSignInName(text: string): string {
  return text.trim().normalize().toLowerCase();
}
