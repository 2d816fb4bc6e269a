import { Pressable, View } from 'react-native';
import { campusMapPropTypes } from '../propTypes.js';
import { MAX_ZOOM } from '../style/constants.js';
import { mapStyle } from '../style/index.js';
import { useScene } from '../useScene.js';

/**
 * The map in tests: the real scene from close up, listed and not drawn.
 * - `campus-map` holds the props that the map was given, as `mapProps`.
 * - `map-layer-<id>` is there for each layer whose source has data, which it holds as `features`.
 * - `map-plan` holds the plan's `image`.
 * - `map-building-<id>`, `map-place-<id>` and `map-ground` can be pressed.
 */
export default function CampusMap(props) {
  const { onPressBuilding, onPressPlace, onPressGround } = props;
  const { sources, plan, tappable } = useScene(props, { zoom: MAX_ZOOM });
  const drawn = mapStyle.layers.filter((layer) => sources[layer.source]?.features.length > 0);
  return (
    <View testID="campus-map" mapProps={props}>
      {drawn.map(({ id, source }) => (
        <View key={id} testID={`map-layer-${id}`} features={sources[source].features} />
      ))}
      {plan && <View testID="map-plan" image={plan.image} />}
      {tappable.buildings.map(({ id }) => (
        <Pressable key={id} testID={`map-building-${id}`} onPress={() => onPressBuilding(id)} />
      ))}
      {[...tappable.rooms, ...tappable.outdoors].map(({ id }) => (
        <Pressable key={id} testID={`map-place-${id}`} onPress={() => onPressPlace(id)} />
      ))}
      <Pressable testID="map-ground" onPress={() => onPressGround()} />
    </View>
  );
}

CampusMap.propTypes = campusMapPropTypes;
