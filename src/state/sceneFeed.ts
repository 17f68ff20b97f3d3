import { createPace } from '@core/async/job';
import type { DrawableFeature, FeatureRef } from '@core/model/feature';
import type { SceneIndex } from '@core/scene/sceneIndex';
import { readDrawables, readFeature } from '@data/library/featureQueries';
import { listFiles, type StoredFile } from '@data/library/fileRows';
import type { Library } from '@data/library/libraryHandle';

export interface FeedStatus {
  /** False from a change in the library until the feed has looked at it. */
  current: boolean;
  /** How much of the files that are still loading has arrived, from 0 to 1. Null if none is. */
  progress: number | null;
  /** The visible files. */
  fileIds: readonly string[];
  /** Those of them that have not fully arrived. */
  loadingIds: readonly string[];
}

interface FedFile {
  file: StoredFile;
  /** Null once the last page has arrived. */
  pages: AsyncGenerator<DrawableFeature[]> | null;
  take: (feature: DrawableFeature) => void;
  count: number;
}

/** Features between looks at the clock. A look costs as much as indexing a point. */
const PACE_EVERY = 16;
const CATALOGUE_STEP = 1000;

/**
 * Keeps an index in step with the library's visible files. It does one small step at a time, so
 * an edit or a hidden file never waits for a big file to load, and no two reads overtake each other.
 */
export class SceneFeed {
  private readonly fed = new Map<string, FedFile>();
  private readonly staleFiles = new Set<string>();
  private readonly staleFeatures: FeatureRef[] = [];
  private treeStale = true;
  private running: Promise<void> | null = null;

  constructor(
    private readonly library: Library,
    private readonly index: SceneIndex,
    private readonly onChange: (status: FeedStatus) => void,
    private readonly onError: (error: unknown) => void,
  ) {
    library.events.listen((event) => {
      if (event.type === 'feature') this.staleFeatures.push(event);
      else if (event.type === 'tree' || event.type === 'content') this.treeStale = true;
      else return;
      if (event.type === 'content') this.staleFiles.add(event.fileId);
      this.report();
      void this.catchUp();
    });
  }

  /** Resolves when nothing is left to read. */
  catchUp(): Promise<void> {
    return (this.running ??= this.run());
  }

  private async run(): Promise<void> {
    const pace = createPace();
    for (let more = true; more;) {
      await this.step(pace).catch(this.onError);
      more = this.treeStale || this.staleFeatures.length > 0 || this.loading().length > 0;
      if (!more) this.running = null;
      this.report();
    }
    for (const fileId of this.fed.keys()) {
      while (!this.running && this.index.catalogue(fileId, CATALOGUE_STEP)) await pace();
    }
  }

  private async step(pace: () => Promise<void>): Promise<void> {
    if (this.treeStale) return this.readTree();
    const feature = this.staleFeatures.shift();
    if (feature) return this.readOne(feature);
    const [next] = this.loading();
    if (next) await this.readPage(next, pace);
  }

  private async readTree(): Promise<void> {
    this.treeStale = false;
    const stale = new Set(this.staleFiles);
    this.staleFiles.clear();
    const files = await listFiles(this.library.db);
    const visible = new Map(files.filter((file) => file.visible).map((file) => [file.id, file]));
    const gone = [...this.fed.values()]
      .filter(
        ({ file }) => stale.has(file.id) || visible.get(file.id)?.documentId !== file.documentId,
      )
      .map(({ file }) => file.id);
    gone.forEach((fileId) => this.fed.delete(fileId));
    this.index.removeFiles(gone);
    for (const file of visible.values()) {
      if (this.fed.has(file.id)) continue;
      this.fed.set(file.id, {
        file,
        pages: readDrawables(this.library, file.id),
        take: this.index.loadFile(file.id),
        count: 0,
      });
    }
  }

  private async readOne({ fileId, id }: FeatureRef): Promise<void> {
    if (!this.fed.has(fileId)) return;
    const feature = await readFeature(this.library, { fileId, id });
    if (feature) this.index.put(feature);
    else this.index.remove({ fileId, id });
  }

  private async readPage(fed: FedFile, pace: () => Promise<void>): Promise<void> {
    const page = await fed.pages!.next();
    if (page.done) {
      fed.pages = null;
      return;
    }
    for (let at = 0; at < page.value.length; at++) {
      const feature = page.value[at]!;
      fed.take(feature);
      if (at % PACE_EVERY === 0 || feature.kind !== 'point') await pace();
    }
    fed.count += page.value.length;
    this.index.settle();
  }

  /** Smallest first. */
  private loading(): FedFile[] {
    return [...this.fed.values()]
      .filter(({ pages }) => pages)
      .sort((a, b) => a.file.featureCount - b.file.featureCount);
  }

  private report(): void {
    const loading = this.loading();
    const total = loading.reduce((sum, { file }) => sum + file.featureCount, 0);
    const done = loading.reduce((sum, { count }) => sum + count, 0);
    this.onChange({
      current: !this.treeStale && this.staleFeatures.length === 0,
      progress: total > 0 ? Math.min(1, done / total) : null,
      fileIds: [...this.fed.keys()],
      loadingIds: loading.map(({ file }) => file.id),
    });
  }
}
