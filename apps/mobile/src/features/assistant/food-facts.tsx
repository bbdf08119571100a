import { findInFreeText, type Finding } from '@pfs/core/food/findings';
import type { Pet } from '@pfs/core/pets/pet';
import { Notice } from '../../ui/notice';

function factText(finding: Finding, { name }: Pet): string {
  switch (finding.code) {
    case 'toxic': {
      const { level, species, toxin, quote } = finding;
      const asTyped = quote.toLowerCase() === toxin ? '' : ` (“${quote}”)`;
      return `${level === 'avoid' ? 'Toxic to' : 'May harm'} ${species}s: ${toxin}${asTyped}.`;
    }
    case 'lists':
      return `“${finding.quote}” matches ${name}’s sensitivity to ${finding.tag}.`;
    case 'may-hide':
      return `“${finding.quote}” may contain ${finding.tag}, which ${name} is sensitive to.`;
  }
}

/** What the app's own rules say about the foods in a question, whatever a model answers. */
export function FoodFacts({ question, pet }: { question: string; pet: Pet | undefined }) {
  if (!pet) return null;
  const findings = findInFreeText(question, pet);
  if (findings.length === 0) return null;

  const facts = new Set(findings.map((finding) => factText(finding, pet)));
  return (
    <Notice tone="warning" title={[...facts].join('\n')} message="From the app’s own food list." />
  );
}
