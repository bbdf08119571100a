import type { ModelUse } from '../../data/model-consent';
import { useModelConsent } from '../../hooks/use-model-consent';
import { useProfile } from '../../hooks/use-session';
import { RowGroup, Section } from '../../ui/list-row';
import { ToggleRow } from '../../ui/toggle-row';

export function ModelConsentSection() {
  const { assistant, labelModel } = useProfile().services;
  if (!assistant && !labelModel) return null;
  return (
    <Section title="AI service">
      <RowGroup>
        {assistant && <ConsentRow use="questions" label="Send my questions" />}
        {labelModel && <ConsentRow use="scans" label="Send unclear labels and food photos" />}
      </RowGroup>
    </Section>
  );
}

function ConsentRow({ use, label }: { use: ModelUse; label: string }) {
  const { answer, ask, withdraw } = useModelConsent(use);
  return (
    <ToggleRow
      label={label}
      value={answer === 'granted'}
      onChange={(on) => (on ? ask() : withdraw())}
    />
  );
}
