import { pocketFeed } from '@data/recording/pocketFeed';

import { acceptFixes } from './trackStore';

// Imported by the entry file, before anything that needs a screen.
pocketFeed.listen(acceptFixes);
