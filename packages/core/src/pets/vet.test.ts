import { expect, test } from 'vitest';
import { numberToDial, typedVetSchema } from './vet';

test.each([
  ['020 7946 0018', '02079460018'],
  ['(212) 555-0100', '2125550100'],
  ['(+44) 20 7946 0018', '+442079460018'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['0044 (0) 20 7946 0018', '00442079460018'],
  ['(0)20 7946 0018', '02079460018'],
  ['030 / 23125 000', '03023125000'],
  ['01.99.00.12.34', '0199001234'],
  ['\u202D+1\u00A0(212) 555\u20110100\u202C', '+12125550100'],
  ['０２０ ７９４６ ００１８', '02079460018'],
  ['145', '145'],
])('%s is dialled as %s', (phone, dialled) => {
  expect(numberToDial(phone)).toBe(dialled);
});

test.each(['555-0100 ext. 12', '020 7946 0018 / 020 7946 0019', 'ask at the desk', '12'])(
  '"%s" is refused, since a guess would dial someone else',
  (phone) => {
    const { error } = typedVetSchema.safeParse({ name: 'Clinic', phone });
    expect(error.issues[0].message).toBe('Enter one phone number, with no words.');
  },
);
