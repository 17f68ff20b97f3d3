// Import this first. Seeing Node's Buffer, the decoder would trust Expo's TextDecoder with UTF-16.
// Phones have no Buffer, so it is loaded here the way that they load it.
const { Buffer: nodeBuffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
