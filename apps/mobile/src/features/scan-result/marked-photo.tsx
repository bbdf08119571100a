import { type Box, boxAround, cornersOf } from '@pfs/core/reading/photo/geometry';
import { Image, StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../ui/theme';
import { usePhotoSize } from './use-photo-size';

const WHOLE_PHOTO: Box = { x: 0, y: 0, width: 1, height: 1 };
/** Enough of the photo round the places to find them again on the pack. */
const SURROUNDINGS = { across: 0.7, down: 0.4 };

function viewAround(places: Box[]): Box {
  const marked = boxAround(places.flatMap(cornersOf));
  const width = Math.min(1, marked.width + SURROUNDINGS.across);
  const height = Math.min(1, marked.height + SURROUNDINGS.down);
  return {
    x: Math.max(0, Math.min(1 - width, marked.x - SURROUNDINGS.across / 2)),
    y: Math.max(0, Math.min(1 - height, marked.y - SURROUNDINGS.down / 2)),
    width,
    height,
  };
}

function placedIn(view: Box, { x, y, width, height }: Box) {
  return {
    position: 'absolute',
    left: `${(100 * (x - view.x)) / view.width}%`,
    top: `${(100 * (y - view.y)) / view.height}%`,
    width: `${(100 * width) / view.width}%`,
    height: `${(100 * height) / view.height}%`,
  } as const;
}

interface MarkedPhotoProps {
  uri: string;
  /** In fractions of the photo. */
  places: Box[];
  label: string;
}

export function MarkedPhoto({ uri, places, label }: MarkedPhotoProps) {
  const colors = useColors();
  const pixels = usePhotoSize(uri);
  if (!pixels) return null;

  const view = viewAround(places);
  const aspectRatio = (view.width * pixels.width) / (view.height * pixels.height);
  // One light line and one dark, so that a mark shows on a pack of any colour.
  const markColors = { borderColor: colors.warning, outlineColor: colors.warningSoft };
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { aspectRatio }]}>
      <Image source={{ uri }} style={placedIn(view, WHOLE_PHOTO)} />
      {places.map((place, index) => (
        <View key={index} style={[styles.mark, markColors, placedIn(view, place)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.control },
  mark: { borderWidth: 2, borderRadius: space.xs, outlineWidth: 2, outlineStyle: 'solid' },
});
