import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './chip';
import { Row } from './layout';
import { space } from './theme';

interface PetPickerProps {
  pets: readonly { id: string; name: string }[];
  chosenId: string | undefined;
  onChoose: (petId: string) => void;
}

/** One line that scrolls sideways, out to the edges of a padded page. */
export function PetPicker({ pets, chosenId, onChoose }: PetPickerProps) {
  if (pets.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
      <Row role="radiogroup" aria-label="Pet" gap="sm" style={styles.chips}>
        {pets.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === chosenId}
            onPress={() => onChoose(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
