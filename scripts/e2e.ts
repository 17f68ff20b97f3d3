import { findChromium, TEST_BUILD_DIR, TEST_BUILD_SETTINGS } from '../e2e/support/testBuild';
import { runTool } from './runTool';
import { buildWeb } from './webBuild';

if (!findChromium()) runTool('@playwright/test/cli', ['install', '--only-shell', 'chromium']);
buildWeb(TEST_BUILD_DIR, TEST_BUILD_SETTINGS);
runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)]);
