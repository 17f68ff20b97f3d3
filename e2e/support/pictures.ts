import { crc32, deflateSync } from 'node:zlib';

type Rgb = readonly [number, number, number];

const TILE_PX = 256;
/** The invented landscape repeats after this many tiles, at every zoom. */
const PERIOD_TILES = 4;
const TURN = (2 * Math.PI) / (PERIOD_TILES * TILE_PX);

const FIELD: Rgb = [242, 239, 228];
const FOREST: Rgb = [198, 221, 180];
const WATER: Rgb = [170, 208, 223];
const CONTOUR: Rgb = [176, 150, 110];
const ROAD_EDGE: Rgb = [190, 176, 150];
const ROAD: Rgb = [252, 222, 164];
const LANE: Rgb = [255, 255, 255];

function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function drawPng(width: number, height: number, at: (x: number, y: number) => Rgb): Buffer {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const stride = 1 + width * 3;
  const rows = Buffer.alloc(height * stride);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) rows.set(at(x, y), y * stride + 1 + x * 3);
  }
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(rows)),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

const wave = (x: number, y: number, a: number, b: number, phase: number): number =>
  Math.sin((a * x + b * y) * TURN + phase);

const height = (x: number, y: number): number =>
  wave(x, y, 1, 1, 1) +
  0.7 * wave(x, y, 2, -1, 4) +
  0.4 * wave(x, y, -1, 3, 2) +
  0.18 * wave(x, y, 5, 3, 0) +
  0.07 * wave(x, y, -7, 9, 3);

function landscape(x: number, y: number): Rgb {
  let colour = FIELD;
  const paint = (ink: Rgb, cover: number): void => {
    const share = Math.max(0, Math.min(1, cover));
    const mix = (index: 0 | 1 | 2): number => colour[index] + (ink[index] - colour[index]) * share;
    colour = [mix(0), mix(1), mix(2)];
  };
  const road = (offset: number, period: number, width: number, ink: Rgb): void => {
    const away = Math.abs(offset - Math.round(offset / period) * period);
    paint(ROAD_EDGE, width + 1 - away);
    paint(ink, width - away);
  };
  const level = height(x, y);
  const slope = Math.hypot(height(x + 1, y) - level, height(x, y + 1) - level) + 1e-6;
  paint(FOREST, (height(2 * y + 300, 2 * x) + 0.1 * wave(x, y, 17, 13, 0)) * 25);
  paint(CONTOUR, 0.4 * (1 - Math.abs(level - Math.round(level * 4) / 4) / slope));
  road(x + 45 * wave(x, y, 0, 2, 1) + 10 * wave(x, y, 2, 5, 0), 512, 2, LANE);
  paint(WATER, (-1.3 - level) / slope);
  road(y + 90 * wave(x, y, 1, 0, 2) + 16 * wave(x, y, 4, 0, 0), 1024, 3, ROAD);
  return colour;
}

const drawn = new Map<string, Buffer>();

/** A tile of an invented landscape that joins up with its neighbours. */
export function landscapeTile(column: number, row: number): Buffer {
  const left = (column % PERIOD_TILES) * TILE_PX;
  const top = (row % PERIOD_TILES) * TILE_PX;
  const key = `${left}/${top}`;
  const png = drawn.get(key) ?? drawPng(TILE_PX, TILE_PX, (x, y) => landscape(left + x, top + y));
  drawn.set(key, png);
  return png;
}
