import { afterEach } from 'vitest';

import { killEveryApp } from '../phone/appProcess';

afterEach(killEveryApp);
