import { planImages } from '#campus/plans.js';
import { ImageSource, RasterLayer } from '@rnmapbox/maps';
import { Asset } from 'expo-asset';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { planLayer } from '../style/index.js';

const { layer, below } = planLayer;
const LAYER_STYLE = { rasterFadeDuration: layer.paint['raster-fade-duration'] };

/**
 * A bundled image as a file:// address. In an Android release it is otherwise a resource name, on
 * which Mapbox crashes. The hash keeps an earlier release's copy from being taken for this one's.
 */
async function fileUrlOf(image) {
  const { name, type, hash, uri } = Asset.fromModule(image);
  return (await new Asset({ name, type, hash, uri }).downloadAsync()).localUri;
}

/** One floor's plan. Give it a new key for another floor. */
export default function MapboxPlan({ image, corners, onFailure }) {
  const [url, setUrl] = useState(null);
  useEffect(() => {
    fileUrlOf(planImages[image]).then(setUrl, onFailure);
  }, [image, onFailure]);

  return (
    url && (
      <ImageSource id={layer.source} url={url} coordinates={corners}>
        <RasterLayer id={layer.id} belowLayerID={below} style={LAYER_STYLE} />
      </ImageSource>
    )
  );
}

MapboxPlan.propTypes = {
  image: PropTypes.string.isRequired,
  corners: PropTypes.array.isRequired,
  onFailure: PropTypes.func.isRequired,
};
