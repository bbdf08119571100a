import { reactionSchema, type Reaction } from '@pfs/core/diary/feeding/meal';
import { SEVERE } from '@pfs/core/diary/symptoms/symptom';
import { FormSeverity } from '../../fields/form-severity';
import { JOURNAL_DISCLAIMER, REACTION_NAMES } from '../../text/feeding';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { useFormField } from '../../ui/form/form';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

const KINDS = [null, ...reactionSchema.shape.kind.exclude(['refused']).options];

export function ReactionFields() {
  const { value: chosen, readOnly, change } = useFormField<Reaction['kind'] | null>('reaction');
  const { value: severity } = useFormField<Reaction['severity']>('severity');
  return (
    <>
      {chosen !== 'refused' && (
        <Field label="Reaction">
          <Row role="radiogroup" aria-label="Reaction" gap="sm" wrap>
            {KINDS.map((kind) => (
              <Chip
                key={kind ?? 'none'}
                role="radio"
                label={kind ? REACTION_NAMES[kind] : 'None'}
                selected={kind === chosen}
                disabled={readOnly}
                onPress={() => change(kind)}
              />
            ))}
          </Row>
        </Field>
      )}
      {chosen && <FormSeverity hint={JOURNAL_DISCLAIMER} />}
      {chosen && severity === SEVERE && (
        <Notice
          tone="warning"
          message="A severe reaction needs a vet. If it is happening now, call yours or an emergency vet."
        />
      )}
    </>
  );
}
