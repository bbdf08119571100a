import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useFeedingToday } from '../../hooks/use-feeding-today';
import { useFormats } from '../../hooks/use-formats';
import { switchDayText } from '../../text/food-switch';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Note } from '../../ui/text';
import { radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { OutlivedTarget } from './outlived-target';

/** The plan's part of a pet's card. On most days it shows nothing. */
export function PlanStatus({ pet }: { pet: Stored<'pet'> }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const plan = useFeedingToday(pet).data?.plan;
  if (!plan) return null;

  const switchDay = plan.switching && `Switch, ${switchDayText(plan.switching, formats)}`;
  return (
    <>
      {switchDay ? (
        <Touchable
          label={`${switchDay}, ${pet.name}`}
          style={styles.link}
          onPress={() => navigation.navigate('PetDetail', { petId: pet.id, segment: 'plan' })}
        >
          <Column grow>
            <Note>{switchDay}</Note>
          </Column>
          <Icon glyph={ChevronRight} color="textMuted" size={20} />
        </Touchable>
      ) : null}
      <OutlivedTarget pet={pet} plan={plan} />
    </>
  );
}

const styles = StyleSheet.create({
  // A full target that takes the room of a line, by reaching into the gaps around it.
  link: {
    minHeight: size.target,
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
});
