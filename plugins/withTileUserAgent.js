const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const { name, version } = require('../package.json');

/**
 * react-native-maps has no way to set headers, and OpenStreetMap blocks Android's default agent.
 * Its tiles load through URLConnection, which reads `http.agent`. iOS names the app by itself.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `    System.setProperty("http.agent", "${name}/${version}")`,
      tag: 'tile-user-agent',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
