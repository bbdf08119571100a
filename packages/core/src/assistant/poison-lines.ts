import { countryOf } from '../values/country';

export interface PoisonLine {
  name: string;
  /** As it is written and dialled in its own country. */
  number: string;
  charges: boolean;
}

const NORTH_AMERICA = [
  { name: 'ASPCA Animal Poison Control', number: '888-426-4435', charges: true },
  { name: 'Pet Poison Helpline', number: '855-764-7661', charges: true },
];

/** Only lines that take calls from owners about animals. */
const POISON_LINES: Partial<Record<string, PoisonLine[]>> = {
  US: NORTH_AMERICA,
  CA: NORTH_AMERICA,
  GB: [{ name: 'Animal PoisonLine', number: '01202 509000', charges: true }],
  AU: [{ name: 'Animal Poisons Helpline', number: '1300 869 738', charges: false }],
  NZ: [{ name: 'Animal Poisons Helpline', number: '0800 869 738', charges: false }],
  FR: [
    { name: 'CAPAE-Ouest animal poison centre', number: '02 40 68 77 40', charges: false },
    { name: 'CNITV animal poison centre', number: '04 78 87 10 40', charges: false },
  ],
  BE: [{ name: 'Belgian Poison Centre', number: '070 245 245', charges: false }],
  CH: [{ name: 'Tox Info Suisse poison line', number: '145', charges: false }],
};

/** None for other regions: a number that can't be reached would cost time. */
export function poisonLinesFor(locale: string): PoisonLine[] {
  return POISON_LINES[countryOf(locale)] ?? [];
}
