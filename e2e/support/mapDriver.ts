import { expect, type Locator, type Page } from '@playwright/test';

import type { LonLat } from '../../src/core/model/geometry';
import { toViewPoint, type Viewport, type ViewPoint } from '../../src/core/scene/viewport';

/** Longer than the map takes to set off for a destination. */
const REST_MS = 250;

/** Reads and works the map in view, as a user would. */
export class MapDriver {
  /** Its accessible name says how many features are in view. */
  readonly canvas: Locator;

  constructor(private readonly page: Page) {
    this.canvas = page.locator('canvas[data-viewport]:not([aria-hidden="true"] *):visible');
  }

  /** Sets where the map opens. Call it between `prefer` and `open`, or before a `reload`. */
  async startAt(center: LonLat, zoom: number): Promise<void> {
    await this.page.evaluate((camera) => localStorage.setItem('camera.1', JSON.stringify(camera)), {
      center,
      zoom,
    });
  }

  /** Waits until the map has come to rest. */
  async viewport(): Promise<Viewport> {
    const read = () => this.canvas.getAttribute('data-viewport');
    let resting = '';
    await expect(async () => {
      resting = (await read()) ?? '';
      await this.page.waitForTimeout(REST_MS);
      expect(resting).not.toBe('');
      expect(await read()).toBe(resting);
    }).toPass({ intervals: [0] });
    return JSON.parse(resting) as Viewport;
  }

  /** Where a position is on the page. */
  async pointOf(position: LonLat): Promise<ViewPoint> {
    const { x, y } = toViewPoint(await this.viewport(), position);
    const frame = (await this.canvas.boundingBox())!;
    return { x: frame.x + x, y: frame.y + y };
  }

  async tap(position: LonLat): Promise<void> {
    const { x, y } = await this.pointOf(position);
    await this.page.mouse.click(x, y);
  }

  /** Drags whatever is at one position, a handle or the map itself, to the other. */
  async drag(from: LonLat, to: LonLat): Promise<void> {
    const [start, end] = [await this.pointOf(from), await this.pointOf(to)];
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(end.x, end.y, { steps: 6 });
    // A pause before letting go keeps the map from gliding on.
    await this.page.waitForTimeout(REST_MS);
    await this.page.mouse.up();
  }

  /** A marker by its feature's name, or a cluster as "Group of 12 features". It can be clicked. */
  pin(name: string | RegExp): Locator {
    return this.page.getByRole('img', { name, exact: true });
  }

  /** Picks from the rail's "+" menu, such as "Draw line". */
  async choose(action: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Add or measure' }).click();
    await this.page.getByRole('button', { name: action, exact: true }).click();
  }

  /** Drawn features and those counted in clusters alike. */
  async expectFeatures(count: number): Promise<void> {
    await expect(this.canvas).toHaveAccessibleName(
      new RegExp(`, ${count.toLocaleString('en')} features? in view$`),
    );
  }

  /** Red, green and blue of the screen at a position. */
  async colorAt(position: LonLat): Promise<number[]> {
    const { x, y } = await this.pointOf(position);
    const png = await this.page.screenshot({
      clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
    });
    return this.page.evaluate(
      async (bytes) => {
        const context = new OffscreenCanvas(1, 1).getContext('2d')!;
        context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
        return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
      },
      [...png],
    );
  }
}
