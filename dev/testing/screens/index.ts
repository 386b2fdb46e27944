export { screen, waitFor, within } from '@testing-library/react-native';

export * from './actions';
export { pickDate } from './datePicker';
export * from './openApp';
export { bringToFront, pressBack, sendToBackground } from './system';
