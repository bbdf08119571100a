import { worstFinding, type Finding } from '@pfs/core/food/findings';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { capitalised } from '../../text/grammar';
import { remarksOn, type PetFindings } from '../../text/ingredients';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TINTS = { avoid: 'dangerSoft', caution: 'warningSoft', clear: undefined } as const;

export function tintOf(findings: Finding[]) {
  return TINTS[worstFinding(findings)];
}

interface IngredientRowProps {
  /** Null for words printed outside the numbered list. */
  position: number | null;
  words: string;
  flagged: PetFindings[];
  onPress: () => void;
}

export function IngredientRow({ position, words, flagged, onPress }: IngredientRowProps) {
  const tint = tintOf(flagged.flatMap(({ findings }) => findings));
  const remarks = remarksOn(flagged);
  return (
    <View role="listitem">
      <Touchable
        label={[capitalised(words), ...remarks].join(', ')}
        accessibilityHint="Explains this ingredient"
        onPress={onPress}
        fill={tint}
        style={styles.row}
      >
        {position !== null && <Note style={styles.number}>{position + 1}</Note>}
        <Column gap="none" grow>
          <Text variant={tint ? 'bodyStrong' : 'body'}>{capitalised(words)}</Text>
          {remarks.map((remark) => (
            <Text key={remark} variant="secondary">
              {remark}
            </Text>
          ))}
        </Column>
        <Icon glyph={ChevronRight} color="textMuted" size={20} />
      </Touchable>
    </View>
  );
}

interface FoldRowProps {
  label: string;
  isOpen: boolean;
  onToggle: () => void;
}

export function FoldRow({ label, isOpen, onToggle }: FoldRowProps) {
  return (
    <Touchable label={label} aria-expanded={isOpen} onPress={onToggle} style={styles.row}>
      <Column grow>
        <Note>{label}</Note>
      </Column>
      <Text variant="secondaryStrong" color="accent" style={styles.toggle}>
        {isOpen ? 'Hide' : 'Show'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    marginVertical: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
  },
  number: { minWidth: 20, flexShrink: 0, textAlign: 'right' },
  toggle: { flexShrink: 0 },
});
