/** Reads and taps the map as it is really drawn. */
export function drawnMap({ page, campus, shieldLowered }) {
  /** Runs `read` on the map, once it has stopped moving and has drawn everything. */
  async function onMap(read, argument) {
    const map = await page.waitForFunction(() => {
      const view = document.querySelector('[data-testid=campus-map]')?.map;
      return view?.loaded() && !view.isMoving() && view;
    });
    return map.evaluate(read, argument);
  }

  /** Waits for sheets to stop sliding, and for the map if there is one. */
  async function settle() {
    await page.waitForTimeout(500);
    if ((await page.getByTestId('map-frame').count()) > 0) await onMap(() => {});
  }

  /** How many features of a layer are on screen. */
  const drawn = (layer) =>
    onMap((map, id) => map.queryRenderedFeatures({ layers: [id] }).length, layer);

  /** The building and level of the plan image on the map. */
  async function shownPlan() {
    const url = await onMap((map) => map.getSource('plan')?.url ?? '');
    const floor = campus.floors.find(({ planImage }) =>
      url.includes(`${planImage.replace('.png', '')}.`),
    );
    return floor && { buildingId: floor.buildingId, level: floor.level };
  }

  /** The points of the route line, from its start. */
  const routeLine = () =>
    onMap(async (map) => {
      const { features } = await map.getSource('route').getData();
      return features.flatMap(({ geometry }) => geometry.coordinates);
    });

  async function tapMap(lngLat) {
    const { x, y } = await onMap((map, point) => ({ ...map.project(point) }), lngLat);
    await shieldLowered();
    await page.mouse.click(x, y);
  }

  return { onMap, settle, drawn, shownPlan, routeLine, tapMap };
}
