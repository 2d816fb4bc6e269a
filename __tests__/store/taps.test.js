let taps;
let pressed;
beforeEach(() => {
  jest.resetModules();
  taps = require('../../src/store/tapStore.js');
  pressed = jest.fn();
});

const touch = (timestamp, pageX = 100) => ({ nativeEvent: { pageX, pageY: 200, timestamp } });
const key = (timeStamp) => ({ nativeEvent: { pageX: 0, pageY: 0, detail: 0, timeStamp } });
const screenReader = () => ({ nativeEvent: { target: 7 } });

test.each([
  ['a double tap', [touch(0), touch(150, 110)], 1],
  ['quick taps on two buttons', [touch(0), touch(100, 144)], 2],
  ['brisk taps on one button', [touch(0), touch(400), touch(800)], 3],
  ['a run of taps too quick to read by', [0, 200, 400, 600, 800].map((at) => touch(at)), 3],
  ['quick keys', [key(0), key(30), key(60)], 3],
  ['a screen reader', [screenReader(), screenReader()], 2],
])('%s, though no shield is drawn in time, acts as often as was meant', (name, events, times) => {
  for (const event of events) taps.shielded(pressed)(event);
  expect(pressed).toHaveBeenCalledTimes(times);
});

test('a switch or the map is shielded where the finger came down, and a key nowhere', () => {
  taps.noteTouch(touch(0, 30));
  taps.shielded(pressed)('b/b-201');
  expect(pressed).toHaveBeenCalledWith('b/b-201');
  expect(taps.useTaps.getState().shield).toMatchObject({ x: 30, y: 200 });

  taps.lowerShield();
  taps.shielded(pressed)(key(0));
  expect(taps.useTaps.getState().shield).toBeNull();
});

test('a double tap turns a switch once, though no shield is drawn in time, and a key again', () => {
  for (const [event, value] of [
    [touch(0), true],
    [touch(150), false],
    [key(200), 'by key'],
  ]) {
    taps.noteTouch(event);
    taps.shielded(pressed)(value);
  }
  expect(pressed.mock.calls).toEqual([[true], ['by key']]);
});

test('a shield left up over a button that repeats passes on a later tap, but no double tap', () => {
  taps.shielded(pressed, true)(touch(0));
  for (const at of [150, 400]) taps.useTaps.getState().shield.repeat(touch(at));
  expect(pressed).toHaveBeenCalledTimes(2);

  taps.shielded(pressed)(touch(800));
  expect(taps.useTaps.getState().shield.repeat).toBeUndefined();
});

test('a shield that was slow to draw is lowered sooner, but never at once', () => {
  const leftAfter = (drawingMs) => taps.shieldTimeLeft({ raisedAt: 1000 }, 1000 + drawingMs);
  expect([0, 200, 900, -5000].map(leftAfter)).toEqual([350, 150, 100, 350]);
});
