import { buildConfig } from '@data/buildConfig';

import { version } from '../../package.json';

export const appInfo = { version, donationUrl: buildConfig.donationUrl } as const;
