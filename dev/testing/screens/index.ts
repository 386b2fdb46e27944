export { screen, waitFor, within } from '@testing-library/react-native';

export * from './actions';
export { phoneCamera, scan } from './camera';
export { pickDate } from './datePicker';
export * from './openApp';
export { phonePrinter, previewedPage } from './printing';
export { bringToFront, pressBack, sendToBackground } from './system';
