import { haversineMeters, type LatLng } from '@cheap-eats/domain';
import { expect as baseExpect, type Page } from '@playwright/test';

interface DrawnPin extends LatLng {
  placeId: string;
  priceYen: number;
  /** As drawn: "¥480", "¥390 +4", "¥500*". */
  label: string;
  isGroup: boolean;
  isSelected: boolean;
  /** False under the header, a chip, a button or a card. */
  isUncovered: boolean;
}

const LONG_PRESS_MS = 900;

// Benchmarks use this outside the test runner, where a poll would give up after 5 s.
const expect = baseExpect.configure({ timeout: 30_000 });

/** Reads and touches the map, which is a canvas and so has no roles to query. */
export function mapOf(page: Page) {
  const settled = () =>
    page.waitForFunction(
      () => window.previewMap?.loaded() && !window.previewMap.isMoving(),
    );

  async function camera() {
    await settled();
    return page.evaluate(() => {
      const { lat, lng } = window.previewMap!.getCenter();
      return { center: { lat, lng }, zoom: window.previewMap!.getZoom() };
    });
  }

  /** How many features of a layer, such as "streets" or "user-dot", are on screen. */
  async function count(layer: string) {
    await settled();
    return page.evaluate(
      id =>
        window
          .previewMap!.queryRenderedFeatures()
          .filter(feature => feature.layer.id === id).length,
      layer,
    );
  }

  const pointsOf = (places: LatLng[]) =>
    page.evaluate(all => {
      const canvas = window.previewMap!.getCanvas();
      const box = canvas.getBoundingClientRect();
      return all.map(place => {
        const point = window.previewMap!.project(place);
        const [x, y] = [box.left + point.x, box.top + point.y];
        const isUncovered = [-20, 20].every(dx =>
          [-20, 20].every(
            dy => document.elementFromPoint(x + dx, y + dy) === canvas,
          ),
        );
        return { x, y, isUncovered };
      });
    }, places);

  async function pins(): Promise<DrawnPin[]> {
    await settled();
    const drawn = await page.evaluate(() =>
      window
        .previewMap!.queryRenderedFeatures()
        .filter(feature => feature.layer.id.endsWith('-pills'))
        .map(({ properties: facts, geometry }) => {
          const [lng = 0, lat = 0] = (geometry as GeoJSON.Point).coordinates;
          return {
            lat,
            lng,
            placeId: facts.placeId,
            priceYen: facts.priceYen,
            label: facts.price + facts.mark + facts.others,
            isGroup: facts.others !== '',
            isSelected: facts.kind === 'selected',
          };
        }),
    );
    const points = await pointsOf(drawn);
    return drawn.map((each, at) => ({
      ...each,
      isUncovered: points[at]!.isUncovered,
    }));
  }

  /** Waits for an uncovered pin: of this place, or the first that passes the test. */
  async function pin(
    wanted: string | ((pin: DrawnPin) => boolean) = () => true,
  ) {
    const isWanted = (drawn: DrawnPin) =>
      drawn.isUncovered &&
      (typeof wanted === 'string' ? drawn.placeId === wanted : wanted(drawn));
    let found: DrawnPin | undefined;
    await expect
      .poll(
        async () => (found = (await pins()).find(isWanted)),
        `pin ${wanted}`,
      )
      .toBeDefined();
    return found!;
  }

  async function tap(place: LatLng) {
    const [point] = await pointsOf([place]);
    await page.touchscreen.tap(point!.x, point!.y);
  }

  return {
    card: page.getByRole('region', { name: /^(Selected place|選択中のお店)$/ }),
    camera,
    count,
    pins,
    pin,
    tap,
    async tapPin(wanted?: Parameters<typeof pin>[0]) {
      const found = await pin(wanted);
      await tap(found);
      return found;
    },
    async longPress(place: LatLng) {
      await settled();
      const [point] = await pointsOf([place]);
      await page.mouse.click(point!.x, point!.y, { delay: LONG_PRESS_MS });
    },
    /** Ends up where a drag and a pinch would. */
    async panTo(center: LatLng, zoom?: number) {
      const view = { center, zoom: zoom ?? (await camera()).zoom };
      await settled();
      await page.evaluate(to => {
        window.previewMap!.jumpTo(to);
      }, view);
    },
    labels: async () => (await pins()).map(({ label }) => label).sort(),
    expectCenter: (place: LatLng) =>
      expect
        .poll(async () => haversineMeters((await camera()).center, place))
        .toBeLessThan(10),
    expectStreets: () => expect.poll(() => count('streets')).toBeGreaterThan(0),
  };
}
