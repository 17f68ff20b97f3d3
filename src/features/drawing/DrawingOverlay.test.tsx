import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readVertex } from '@core/geometry/vertices';
import { toLonLat, toViewPoint } from '@core/scene/viewport';
import { closeDraft, startDrawing, useDrawStore } from '@state/drawStore';
import { useMapViewStore } from '@state/mapViewStore';
import { renderThemed } from '@ui/testing/renderThemed';

import { DrawingOverlay } from './DrawingOverlay';

jest.mock('@data/library/appLibrary', () => ({}));
jest.mock('@state/shareLocationStore', () => ({}));
jest.mock('@state/draftKeeper', () => ({
  keepDraft: async () => {},
  loadKeptDraft: async () => null,
}));

const VIEW = { center: { lon: 25, lat: 54 }, zoom: 15, width: 400, height: 700 };

function vertexOnScreen(index: number): number[] {
  const { x, y } = toViewPoint(
    VIEW,
    readVertex(useDrawStore.getState().draft!.geometry[0]!.run, index),
  );
  return [Math.round(x), Math.round(y)];
}

/** Touches a handle `offset` dp right of its middle, and moves down by 80 dp. */
function drag(name: string, offset = 0): Promise<void> {
  const touch = { x: 24 + offset, y: 24, absoluteX: 0 };
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag ${name}`), [
      { ...touch, state: State.BEGAN, absoluteY: 500 },
      { ...touch, state: State.ACTIVE, absoluteY: 510 },
      { ...touch, absoluteY: 580 },
      { ...touch, state: State.END, absoluteY: 580 },
    ]),
  );
}

beforeEach(async () => {
  useMapViewStore.getState().reportViewport(VIEW, true);
  await startDrawing('line');
  for (const x of [100, 120, 300])
    useMapViewStore.getState().tool!.onTap!(toLonLat(VIEW, { x, y: 200 }));
  renderThemed(<DrawingOverlay />);
});
afterEach(() => act(closeDraft));

describe('vertex handles on a phone', () => {
  it('move a vertex by the whole way that the finger travelled, as one step', async () => {
    await drag('vertex 0 2', 10);
    expect(vertexOnScreen(2)).toEqual([300, 280]);
    expect(useDrawStore.getState().draft!.done).toHaveLength(4);
  });

  it('move the nearest vertex where touch areas overlap', async () => {
    await drag('vertex 0 1', -18);
    expect([vertexOnScreen(0), vertexOnScreen(1)]).toEqual([
      [100, 280],
      [120, 200],
    ]);
  });

  it('insert a vertex when a midpoint is dragged', async () => {
    await drag('midpoint 0 2');
    expect([vertexOnScreen(2), vertexOnScreen(3)]).toEqual([
      [210, 280],
      [300, 200],
    ]);
  });

  it('can be selected with a screen reader', () => {
    fireEvent(screen.getByRole('button', { name: 'Point 2' }), 'accessibilityAction');
    expect(useDrawStore.getState().selected).toEqual({ part: 0, index: 1 });
  });
});
