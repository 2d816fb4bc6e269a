import { COURTYARD } from '../__tests__/support/demoFacts.js';
import { turnDeg } from '../src/utils/geo.js';
import { expect, test } from './support/fixtures.js';

// How far from straight up the line may leave a step, in degrees clockwise, under each arrow.
const LEAVES_AT = {
  straight: [-35, 35],
  slightRight: [0, 75],
  slightLeft: [-75, 0],
  turnRight: [25, 150],
  turnLeft: [-150, -25],
  sharpRight: [90, 180],
  sharpLeft: [-180, -90],
};

const bearingOf = (app) => app.onMap((map) => map.getBearing());

const coneOf = (app) =>
  app.onMap((map) => map.queryRenderedFeatures({ layers: ['heading'] })[0]?.properties.headingDeg);

/** The direction on screen in which the line leaves the card's step, over its first few metres. */
async function leavingDeg(app) {
  return app.onMap(
    async (map, line) => {
      const [{ geometry }] = (await map.getSource('step').getData()).features;
      const from = map.project(geometry.coordinates);
      const here = map.unproject(from);
      const onward = line
        .slice(line.findLastIndex((point) => String(point) === String(geometry.coordinates)))
        .map((point) => map.project(point));
      const to = onward.find((point) => map.unproject(point).distanceTo(here) > 3) ?? onward.at(-1);
      return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
    },
    await app.routeLine(),
  );
}

/** Walks the previewed route to its end, holding each arrow against the line. */
async function walk(app, name) {
  const picture = async (label) => {
    await app.settle();
    await app.page.screenshot({ path: `build/screenshots/walk/${name}-${label}.png` });
  };
  await picture('00');
  expect(await bearingOf(app)).toBe(0);
  const { length } = await app.stepKinds();
  await app.tap('start-navigation');
  const arrows = [];
  for (let index = 0; index < length; index++) {
    await app.goToStep(index);
    await picture(String(index + 1).padStart(2, '0'));
    const glyph = app.el('instruction-card').locator('[data-testid^=glyph-]');
    const arrow = (await glyph.getAttribute('data-testid')).replace('glyph-', '');
    if (!LEAVES_AT[arrow]) continue;
    const [least, most] = LEAVES_AT[arrow];
    const deg = await leavingDeg(app);
    expect.soft(deg, `${arrow} at step ${index + 1}`).toBeGreaterThan(least);
    expect.soft(deg, `${arrow} at step ${index + 1}`).toBeLessThan(most);
    arrows.push(arrow);
  }
  expect(arrows).toEqual(expect.arrayContaining(['turnLeft', 'turnRight']));
}

async function previewBetween(app, from, to) {
  await app.openPlace(from);
  await app.tap('set-as-start');
  await app.previewRouteTo(to);
}

for (const language of ['ar', 'en']) {
  test(`each arrow of a walk agrees with the line, in ${language}`, async ({ app }) => {
    await app.open({ language });
    await previewBetween(app, 'C-214', 'B-204');
    await walk(app, `demo-${language}`);
  });

  test.describe('on a real map', () => {
    test.use({ campusName: 'aachen' });
    test.skip(!process.env.CAMPUS_SAMPLES, 'CAMPUS_SAMPLES is not set');

    test(`each arrow of a walk agrees with the line, in ${language}`, async ({ app }) => {
      await app.open({ language });
      await previewBetween(app, 'U06', 'H09');
      await walk(app, `aachen-${language}`);
    });
  });
}

async function setOff(app) {
  await app.moveTo(COURTYARD);
  await app.open({ language: 'en' });
  await app.previewRouteTo('B-204');
  await app.tap('start-navigation');
  await app.settle();
}

test('the compass turns the map north-up and back, and End leaves it north-up', async ({ app }) => {
  await setOff(app);
  const way = await bearingOf(app);
  expect(Math.abs(way)).toBeGreaterThan(30);
  await app.tap('compass');
  await expect.poll(() => bearingOf(app)).toBe(0);
  await app.tap('compass');
  await expect.poll(() => bearingOf(app)).toBeCloseTo(way);
  await app.tap('end');
  await expect.poll(() => bearingOf(app)).toBe(0);
  await expect(app.el('compass')).toBeHidden();
});

for (const [reducedMotion, isEased] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion at "${reducedMotion}", a turn is ${isEased ? '' : 'not '}eased`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await setOff(app);
    await app.onMap((map) => {
      // An eased move is still under way when the call that began it has returned.
      map.once('movestart', () => queueMicrotask(() => (window.wasEased = map.isMoving())));
    });
    await app.tap('compass');
    await expect.poll(() => page.evaluate(() => window.wasEased)).toBe(isEased);
  });
}

test("the dot's cone shows a scanned sign's facing, and then the compass", async ({
  app,
  page,
}) => {
  await app.moveTo(COURTYARD);
  await app.open({ language: 'ar' });
  await expect.poll(() => app.drawn('position')).toBe(1);
  expect(await coneOf(app)).toBeUndefined();

  const sign = app.campus.qrAnchors.find(({ code }) => code === 'BGIN');
  await app.scanSign(sign.code);
  await expect.poll(() => coneOf(app)).toBe(sign.headingDeg);
  await app.settle();
  await page.screenshot({ path: 'build/screenshots/walk/sign-facing.png' });

  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 90 })),
  );
  await expect.poll(async () => turnDeg(await coneOf(app), 270)).toBe(0);
});

test("Safari's compass is asked for by a tap, and trusted once it is calibrated", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    DeviceOrientationEvent.requestPermission = async () => {
      window.wasAskedInTap = window.event?.type === 'click';
      return 'granted';
    };
  });
  const send = (reading) =>
    page.evaluate(
      (fields) =>
        dispatchEvent(
          Object.assign(new DeviceOrientationEvent('deviceorientation', { alpha: 10 }), fields),
        ),
      reading,
    );
  await app.moveTo(COURTYARD);
  await app.open();
  await expect.poll(() => app.drawn('position')).toBe(1);
  await app.tap('find-me');
  expect(await page.evaluate(() => window.wasAskedInTap)).toBe(true);

  await send({ webkitCompassHeading: 120, webkitCompassAccuracy: 15 });
  // Other browsers send this event too, with no north in it.
  await send({});
  await expect.poll(() => coneOf(app)).toBe(120);
  await send({ webkitCompassHeading: 0, webkitCompassAccuracy: -1 });
  await expect.poll(() => coneOf(app)).toBeUndefined();
});
