import { afterEach, beforeEach } from '@jest/globals';
import { configure } from '@testing-library/react-native';

import { killEveryApp } from '../phone/appProcess';

// Screens wait for a real backend, on machines that may be busy.
configure({ asyncUtilTimeout: 15_000 });

// The preset's mock of this would record each of the millions of calls that React makes.
performance.now = Date.now;

// In development React takes a stack trace for every element, and Jest makes each 100 frames deep.
// jest-expo finds its mocks through the stack, so it must keep some.
beforeEach(() => {
  Error.stackTraceLimit = 10;
});

afterEach(killEveryApp);
