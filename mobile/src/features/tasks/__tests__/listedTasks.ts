import { aTask } from '@vanround/dev/testing';
import { screen } from '@vanround/dev/testing/screens';

export const aStop = (position, title) => aTask({ id: title, title, planId: 'north', position });

export function listedTitles() {
  return screen.queryAllByText(/^Task \w+$/).map((title) => title.props.children);
}
