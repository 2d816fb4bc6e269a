import { act, fireEvent, render, screen } from '@testing-library/react-native';
import CampusMap from '../../src/map/CampusMap.js';
import { ensureCampus, useCampus } from '../../src/store/campusStore.js';

export const PHONE_LAYOUT = { nativeEvent: { layout: { width: 390, height: 800 } } };

/** Renders the real map at a phone's size, under any `controls`. `update` changes some of its props. */
export async function renderMap(firstProps, controls) {
  const handlers = {
    onPressBuilding: jest.fn(),
    onPressPlace: jest.fn(),
    onPressGround: jest.fn(),
    onUserMove: jest.fn(),
    onFailure: jest.fn(),
  };
  await ensureCampus();
  let props = { language: 'ar', ...handlers, ...firstProps };
  const tree = () => (
    <>
      <CampusMap {...props} />
      {controls}
    </>
  );
  render(tree());
  await act(async () => fireEvent(screen.getByTestId('map-frame'), 'layout', PHONE_LAYOUT));
  const update = (changes) => {
    props = { ...props, ...changes };
    return act(async () => screen.rerender(tree()));
  };
  return { ...handlers, update };
}

/** A lab of the loaded campus on `level`, and the floor that shows it. */
export function labOn(level) {
  const { places } = useCampus.getState().campus;
  const room = places.find((place) => place.level === level && place.category === 'lab');
  return { room, floor: { buildingId: room.buildingId, level } };
}
