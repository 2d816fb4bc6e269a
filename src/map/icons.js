/** The images that the style names. scripts/draw-images.js draws them. */
export const icons = {
  chevron: require('../../assets/map/chevron.png'),
  clinic: require('../../assets/map/clinic.png'),
  food: require('../../assets/map/food.png'),
  gate: require('../../assets/map/gate.png'),
  library: require('../../assets/map/library.png'),
  lift: require('../../assets/map/lift.png'),
  men: require('../../assets/map/men.png'),
  pin: require('../../assets/map/pin.png'),
  place: require('../../assets/map/place.png'),
  prayer: require('../../assets/map/prayer.png'),
  ramp: require('../../assets/map/ramp.png'),
  stairsDown: require('../../assets/map/stairsDown.png'),
  stairsUp: require('../../assets/map/stairsUp.png'),
  toilets: require('../../assets/map/toilets.png'),
  wheelchair: require('../../assets/map/wheelchair.png'),
  women: require('../../assets/map/women.png'),
};
