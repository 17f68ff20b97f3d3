// Expo's TextDecoder reads only UTF-8. Under Jest, @exodus/bytes sees Node and expects Node's.
globalThis.TextDecoder = require('node:util').TextDecoder;
