const { CodeGenerator, WarningAggregator, withAppBuildGradle } = require('expo/config-plugins');

const MESSAGE =
  'GOOGLE_MAPS_ANDROID_KEY is not set, and the map crashes on Android without it. ' +
  'Set it, then run npx expo prebuild again. See docs/building.md.';

const GUARD = `tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst { throw new GradleException('${MESSAGE}') }
}`;

/**
 * Stops an Android release build that has no Maps key. The check lives in Gradle so that iOS and
 * web builds, which need no key, go ahead.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ hasKey: boolean }>}
 */
module.exports = (config, { hasKey }) =>
  withAppBuildGradle(config, (mod) => {
    const block = { src: mod.modResults.contents, tag: 'maps-key-guard' };
    if (!hasKey) WarningAggregator.addWarningAndroid('maps', MESSAGE);
    mod.modResults.contents = hasKey
      ? CodeGenerator.removeContents(block).contents
      : CodeGenerator.mergeContents({
          ...block,
          newSrc: GUARD,
          anchor: /^dependencies \{/,
          offset: 0,
          comment: '//',
        }).contents;
    return mod;
  });
