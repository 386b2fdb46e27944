import { act, fireEvent, screen, waitFor, type within } from '@testing-library/react-native';
import type { Credentials } from '@vanround/domain';

type Name = string | RegExp;
type Scope = ReturnType<typeof within>;
type Element = ReturnType<Scope['getByText']>;

/** Waits until the text is on screen. */
export function see(text: Name, scope: Scope = screen): Promise<Element> {
  return waitUntilFound(() => {
    const [element] = scope.queryAllByText(text);
    if (!element) throw new Error(`"${text}" is not on screen`);
    return element;
  });
}

/** Waits until the text has gone. First `see` something else, or a loading screen will pass. */
export function seeNo(text: Name, scope: Scope = screen): Promise<void> {
  return waitUntilFound(() => {
    if (scope.queryAllByText(text).length > 0) throw new Error(`"${text}" is still on screen`);
  });
}

/** Waits for the one enabled control with that label, or else with that text, and presses it. */
export async function tap(name: Name, scope: Scope = screen): Promise<void> {
  const control = await waitUntilFound(() => {
    const labelled = enabledControlsAround(scope.queryAllByLabelText(name));
    const found =
      labelled.length > 0 ? labelled : enabledControlsAround(scope.queryAllByText(name));
    return onlyOne(found, `enabled controls named "${name}"`);
  });
  await act(async () => void fireEvent.press(control));
}

/** Replaces the text of the field with that label. */
export async function typeInto(label: Name, text: string, scope: Scope = screen): Promise<void> {
  const field = await waitUntilFound(() => {
    const fields = scope.queryAllByLabelText(label).filter(({ props }) => props.onChangeText);
    return onlyOne(fields, `fields labelled "${label}"`);
  });
  fireEvent(field, 'focus');
  await act(async () => void fireEvent.changeText(field, text));
}

export async function signIn({ companyCode, username, password }: Credentials): Promise<void> {
  await typeInto('Company code', companyCode);
  await typeInto('Username', username);
  await typeInto('Password', password);
  await tap('Sign in');
}

function enabledControlsAround(elements: Element[]): Element[] {
  const controls = new Set(elements.flatMap((element) => controlAround(element) ?? []));
  return [...controls].filter(({ props }) => props.onStartShouldSetResponder());
}

function controlAround(element: Element | null): Element | null {
  if (!element) return null;
  const takesTouches = typeof element.type === 'string' && element.props.onStartShouldSetResponder;
  return takesTouches ? element : controlAround(element.parent);
}

function onlyOne(elements: Element[], description: string): Element {
  const [element, another] = elements;
  if (!element || another) throw new Error(`There are ${elements.length} ${description}`);
  return element;
}

/** A failure says what the rep would be looking at, which is shorter than the whole tree. */
async function waitUntilFound<Result>(find: () => Result): Promise<Result> {
  const failure = new Error();
  try {
    return await waitFor(find, { interval: 20 });
  } catch (error) {
    const texts = screen.queryAllByText(/\S/).map(textOf);
    failure.message = `${error instanceof Error ? error.message : error}\n\nOn screen: ${texts.join(' | ')}`;
    throw failure;
  }
}

function textOf(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}
