import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { useFormField } from '../../ui/form/form';
import { Card, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';

const GUIDE = [
  ['Very thin', 'Ribs, spine and hips stand out from across the room, and muscle has wasted.'],
  ['Thin', 'You can see the ribs and spine easily, and feel no fat over them.'],
  ['Underweight', 'The ribs may show, and the waist is sharply drawn in.'],
  ['Lean', 'You feel the ribs at a light touch. The waist is clear from above.'],
  [
    'Ideal',
    'You feel the ribs without pressing, but can’t see them. There is a waist, and the belly tucks up.',
  ],
  ['A little heavy', 'You press lightly to feel the ribs. The waist is only just there.'],
  ['Overweight', 'You press firmly to find the ribs. The waist has gone and the belly is round.'],
  ['Obese', 'You can hardly find the ribs. Fat pads the back and the base of the tail.'],
  ['Very obese', 'Thick fat covers the chest, neck and legs, and the belly bulges.'],
];

export function BodyScoreField() {
  const { value: score, change } = useFormField<number>('bodyScore');
  const [name, signs] = GUIDE[score - 1] ?? [];
  return (
    <Field label="Body condition score">
      <Card gap="sm" aria-live="polite">
        <Row spread>
          <IconButton
            label="Lower body score"
            icon={Minus}
            fill="accentSoft"
            disabled={score === 1}
            onPress={() => change(score - 1)}
          />
          <Text variant="bodyStrong" centered>{`${score} of ${GUIDE.length} · ${name}`}</Text>
          <IconButton
            label="Raise body score"
            icon={Plus}
            fill="accentSoft"
            disabled={score === GUIDE.length}
            onPress={() => change(score + 1)}
          />
        </Row>
        <Note centered>{signs}</Note>
      </Card>
    </Field>
  );
}
