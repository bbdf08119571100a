import type { Verdict } from '@pfs/core/food/verdict';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import QuestionMark from 'lucide-react-native/icons/question-mark';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { VERDICT_NAMES } from '../text/verdict-levels';
import { Icon, type Glyph } from './icon';
import type { ColorName } from './palette';
import { Text } from './text';
import { radius, space, useColors } from './theme';

function SquareQuestion({ size, color }: ComponentProps<Glyph>) {
  return (
    <View>
      <Square size={size} color={color} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <QuestionMark size={size / 2} color={color} strokeWidth={4} />
      </View>
    </View>
  );
}

interface Look {
  glyph: Glyph;
  ink: ColorName;
  fill?: ColorName;
  borderStyle?: 'solid' | 'dashed';
}

/** Word, shape and fill all differ, so that no verdict rests on colour. */
const LOOKS: Record<Verdict['level'] | 'quiet', Look> = {
  quiet: { glyph: TriangleAlert, ink: 'warning', borderStyle: 'solid' },
  avoid: { glyph: OctagonX, ink: 'avoidFg', fill: 'avoidBg' },
  caution: { glyph: TriangleAlert, ink: 'cautionFg', fill: 'cautionBg', borderStyle: 'solid' },
  unknown: { glyph: SquareQuestion, ink: 'unknownFg', borderStyle: 'dashed' },
  suitable: { glyph: CircleCheck, ink: 'suitableFg', fill: 'suitableBg' },
};

interface VerdictChipProps {
  level: Verdict['level'];
  label?: string;
  /** For a Caution that is only about missing figures. */
  quiet?: boolean;
  /** Puts the icon above wrapped text, for a column. */
  narrow?: boolean;
}

export function VerdictChip({
  level,
  label = VERDICT_NAMES[level],
  quiet,
  narrow,
}: VerdictChipProps) {
  const colors = useColors();
  const { glyph, ink, fill, borderStyle } = LOOKS[quiet ? 'quiet' : level];
  return (
    <View
      style={[
        styles.centred,
        styles.chip,
        narrow && styles.narrow,
        fill && { backgroundColor: colors[fill] },
        borderStyle && { borderStyle, borderColor: colors[ink] },
      ]}
    >
      <Icon glyph={glyph} color={ink} size={18} />
      <Text variant="secondaryStrong" color={ink} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  chip: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  narrow: { flexDirection: 'column', paddingHorizontal: space.xs, borderRadius: radius.control },
});
