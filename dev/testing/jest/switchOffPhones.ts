import { afterEach } from '@jest/globals';

import { killEveryApp } from '../phone/appProcess';

afterEach(killEveryApp);
