import { subjectOf, type Finding } from '@pfs/core/food/findings';
import { unique } from '@pfs/core/values/lists';
import { capitalised, listOf } from './grammar';

/** What one ingredient holds against one pet. */
export interface PetFindings {
  petName: string;
  findings: Finding[];
}

interface Wordings {
  remark: (subjects: string) => string;
  meaning: (subjects: string, petName: string) => string;
}

/** The gravest first. */
const WORDINGS = {
  toxic: {
    remark: (toxins) => `toxic: ${toxins}`,
    meaning: (toxins, name) => `It lists ${toxins}, which can poison ${name}.`,
  },
  lists: {
    remark: (tags) => `lists ${tags}`,
    meaning: (tags, name) => `It counts as ${tags}, to which ${name} is sensitive.`,
  },
  hydrolysed: {
    remark: (tags) => `lists hydrolysed ${tags}`,
    meaning: (tags) =>
      `It is made from ${tags}, though hydrolysed. Vets prescribe some such diets, so ask yours.`,
  },
  'may-harm': {
    remark: (toxins) => `may harm: ${toxins}`,
    meaning: (toxins, name) =>
      `${capitalised(toxins)} may harm ${name}. Ask your vet before you feed it.`,
  },
  'may-hide': {
    remark: (tags) => `may hide ${tags}`,
    meaning: (tags) =>
      `It may include ${tags}. The label’s words don’t rule that out, or say how much it could be.`,
  },
  trace: {
    remark: (tags) => `may hold a trace of ${tags}`,
    meaning: (tags) =>
      `It may hold a trace of ${tags}. If even a trace matters, the maker can say what it is from.`,
  },
} satisfies Record<string, Wordings>;

function kindOf(finding: Finding): keyof typeof WORDINGS {
  switch (finding.code) {
    case 'toxic':
      return finding.level === 'avoid' ? 'toxic' : 'may-harm';
    case 'lists':
      return finding.hydrolysed ? 'hydrolysed' : 'lists';
    case 'may-hide':
      return finding.isTrace ? 'trace' : 'may-hide';
  }
}

function worded({ petName, findings }: PetFindings, as: keyof Wordings): string[] {
  return Object.entries<Wordings>(WORDINGS).flatMap(([kind, wordings]) => {
    const found = findings.filter((finding) => kindOf(finding) === kind);
    const subjects = listOf(
      unique(found.map(subjectOf)),
      found[0]?.code === 'may-hide' ? 'or' : 'and',
    );
    return found.length > 0 ? wordings[as](subjects, petName) : [];
  });
}

/** For an ingredient's row. Each pet is named once, and pets with the same remark share a line. */
export function remarksOn(flagged: PetFindings[]): string[] {
  const remarkFor = (pet: PetFindings) => capitalised(worded(pet, 'remark').join('; '));
  return unique(flagged.map(remarkFor)).map((remark) => {
    const names = flagged.filter((pet) => remarkFor(pet) === remark).map(({ petName }) => petName);
    return `${remark} · ${listOf(names)}`;
  });
}

export function meaningFor(pet: PetFindings): string {
  return worded(pet, 'meaning').join(' ');
}
