import type { FeatureRef } from '../model/feature';
import type { LonLat } from '../model/geometry';
import { composeScene, SCENE_BUDGET, type ComposedScene, type SceneBudget } from './composeScene';
import { SceneIndex } from './sceneIndex';
import { resolveTap, type TapOutcome } from './sceneTap';
import type { MapScene, Sketch } from './sceneTypes';
import type { Viewport } from './viewport';

export interface StageCast {
  selected?: FeatureRef | null;
  hidden?: FeatureRef | null;
  sketches?: Readonly<Record<string, readonly Sketch[]>>;
}

export interface StagedScene extends MapScene {
  /** The library's features on screen, whether drawn or counted in a cluster. */
  featureCount: number;
}

/** For the selected feature, and again for the sketches. What they leave goes to the rest. */
const FRONT_BUDGET: SceneBudget = { items: 80, vertices: 10_000 };

/** One map's content: the features, the selected one in front of them, and sketches on top. */
export class SceneStage {
  readonly features = new SceneIndex();
  private readonly sketchIndex = new SceneIndex();
  private sketches: NonNullable<StageCast['sketches']> = {};
  private back: ComposedScene | null = null;
  private front: ComposedScene | null = null;
  private top: ComposedScene | null = null;

  compose(viewport: Viewport, { selected, hidden, sketches = {} }: StageCast = {}): StagedScene {
    this.updateSketches(sketches);
    // Both leave the index for the moment, so that no cluster counts them.
    const hiddenSubject = hidden && this.features.remove(hidden);
    const selectedSubject = selected && this.features.remove(selected);
    const selection = new SceneIndex();
    if (selectedSubject) selection.putSubject(selectedSubject);

    const top = (this.top = composeScene(this.sketchIndex, viewport, this.top, FRONT_BUDGET));
    const front = (this.front = composeScene(selection, viewport, this.front, FRONT_BUDGET, true));
    const used = ({ layout }: ComposedScene) => layout.shapes.length + layout.spots.length;
    const back = (this.back = composeScene(this.features, viewport, this.back, {
      items: SCENE_BUDGET.items - used(top) - used(front),
      vertices: SCENE_BUDGET.vertices - top.vertexCount - front.vertexCount,
    }));

    for (const subject of [hiddenSubject, selectedSubject]) {
      if (subject) this.features.putSubject(subject);
    }
    return {
      shapes: [...back.shapes, ...front.shapes, ...top.shapes],
      markers: [...back.markers, ...front.markers, ...top.markers],
      clusters: [...back.clusters, ...front.clusters, ...top.clusters],
      featureCount: back.featureCount + front.featureCount,
    };
  }

  /** Judges a tap on the last scene. Sketches take no taps. */
  tap(viewport: Viewport, position: LonLat): TapOutcome {
    const layouts = [this.back, this.front].flatMap((scene) => (scene ? [scene.layout] : []));
    return resolveTap(layouts, viewport, position);
  }

  private updateSketches(next: NonNullable<StageCast['sketches']>): void {
    const changed = Object.keys({ ...this.sketches, ...next }).filter(
      (owner) => this.sketches[owner] !== next[owner],
    );
    this.sketchIndex.removeFiles(changed);
    for (const owner of changed)
      next[owner]?.forEach((sketch) => this.sketchIndex.putSketch(owner, sketch));
    this.sketches = next;
  }
}
