import { reactionSchema } from '@pfs/core/diary/feeding/meal';
import { SEVERITY_NAMES } from '../text/feeding';
import { capitalised } from '../text/grammar';
import { FormChoice } from '../ui/form/form';

const SEVERITIES = [...reactionSchema.shape.severity.values].map((value) => ({
  value,
  label: capitalised(SEVERITY_NAMES[value]),
}));

export function FormSeverity({ hint }: { hint?: string }) {
  return <FormChoice name="severity" label="Severity" options={SEVERITIES} hint={hint} />;
}
