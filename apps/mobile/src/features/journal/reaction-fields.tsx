import { reactionSchema, type Reaction } from '@pfs/core/diary/feeding/meal';
import { JOURNAL_DISCLAIMER, REACTION_NAMES, SEVERITY_NAMES } from '../../text/feeding';
import { capitalised } from '../../text/grammar';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { FormChoice, useFormField } from '../../ui/form/form';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

const SEVERE = 3;
const KINDS = [null, ...reactionSchema.shape.kind.exclude(['refused']).options];
const SEVERITIES = [...reactionSchema.shape.severity.values].map((value) => ({
  value,
  label: capitalised(SEVERITY_NAMES[value]),
}));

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
      {chosen && (
        <FormChoice
          name="severity"
          label="Severity"
          options={SEVERITIES}
          hint={JOURNAL_DISCLAIMER}
        />
      )}
      {chosen && severity === SEVERE && (
        <Notice
          tone="warning"
          message="A severe reaction needs a vet. If it is happening now, call yours or an emergency vet."
        />
      )}
    </>
  );
}
