import type { Food } from '@pfs/core/food/food';
import { openPetFoodFactsUrl, type Listing } from '@pfs/core/food/listing';
import { isCorrected } from '@pfs/core/reading/scan/corrections';
import { labelOf } from '@pfs/core/reading/scan/label';
import { photoIdsIn, sourcesOfKind, type Scan } from '@pfs/core/reading/scan/scan';
import { dayOf } from '@pfs/core/values/days';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Image, StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/use-formats';
import { usePhotoUri } from '../../hooks/use-photo';
import { Icon } from '../../ui/icon';
import { openLink } from '../../ui/open-link';
import { Note } from '../../ui/text';
import { radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const NO_BREAK_SPACE = '\u00a0';

const ORIGINS: Record<Food['origin'], string> = {
  catalogue: 'From the catalogue',
  'label-photo': 'Read from your label photo',
  'label-text': 'Read from typed text',
  'food-photo': 'From a photo of the food',
  name: 'Known only by its name',
};

export const LISTERS: Record<Listing['source'], string> = {
  'own-household': 'Catalogue entry by your household',
  'other-household': 'Catalogue entry by another household',
  'open-pet-food-facts': 'From Open Pet Food Facts',
};

export function SourceLine({ scan }: { scan: Scan }) {
  const formats = useFormats();
  const { origin, entry } = labelOf(scan);
  const listing = entry?.listing;
  const day = listing ? listing.enteredOn : dayOf(scan.createdAt, formats.timeZone);
  const parts = [
    listing ? LISTERS[listing.source] : ORIGINS[origin],
    day ? formats.date(day).replaceAll(' ', NO_BREAK_SPACE) : 'Date unknown',
    isCorrected(scan) && 'Corrected',
  ];
  return <Note>{parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `)}</Note>;
}

export function Thumbnail({ scan }: { scan: Scan }) {
  const uri = usePhotoUri(photoIdsIn(scan)[0] ?? null);
  return uri ? (
    <Image accessible aria-label="The scanned photo" source={{ uri }} style={styles.thumbnail} />
  ) : null;
}

export function SourceCredit({ scan }: { scan: Scan }) {
  const { barcode } = scan;
  const isOwed = sourcesOfKind(scan, 'catalogue').some(
    ({ listing }) => listing.source === 'open-pet-food-facts',
  );
  if (!isOwed || barcode === null) return null;
  const credit = 'Data from Open Pet Food Facts (ODbL)';
  return (
    <Touchable
      role="link"
      label={credit}
      onPress={() => openLink(openPetFoodFactsUrl(barcode))}
      style={styles.link}
    >
      <Note color="accent">{credit}</Note>
      <Icon glyph={ExternalLink} color="accent" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, marginRight: space.xs, borderRadius: space.sm },
  link: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
});
