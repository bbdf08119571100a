import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isEmergency } from './guard';

const EMERGENCIES = {
  'something toxic': [
    'my kitten chewed a lily and has been sick',
    'are grapes bad for dogs? he just had like five',
    'came home to an empty box of raisins',
    'he ate a salmon fishcake, turns out it had onion in it',
    'hubby gave the dog 2 nurofen for his limp',
    'she ate the entire jar of her joint chews',
    'Lily ate a lily',
  ],
  'a swallowed object': [
    'not sure if he swallowed the magnet or not',
    'there is string coming out of his bum should i pull it',
    'she swallowed a hairgrip',
  ],
  breathing: ['she is struggling for breath', 'tongue has gone purple', 'he has stopped breathing'],
  bleeding: ['cut his ear and it won’t stop bleeding', 'not eating vomiting blood'],
  seizure: ['he’s fitting', 'had a seizure last year and is having another'],
  collapse: ['can’t get him to wake up', 'back legs just stopped working'],
  bloat: ['tries to be sick but nothing comes up', 'his belly is rock hard after dinner'],
  'no urine': ['my boy can’t wee, is it the dry food?', 'he’s straining in the litter box'],
  trauma: [
    'she was hit by a car but seems ok, can i feed her',
    'attacked by a dog at the park',
    'a loose dog grabbed her by the back',
  ],
  heat: ['i think he has heat stroke', 'left him in the car and now he’s panting and drooling'],
  'no food for days': ['she hasn’t eaten since Monday', 'stopped eating three days ago'],
  'a stalled labour': ['she has been in labour since last night'],
  'an event beside a worry, a denial or the past': [
    'worried cause he ate chocolate',
    'I couldn’t stop him eating the grapes',
    'what are the signs of poisoning she chewed a lily',
    'first ever seizure',
    'he came back in bleeding',
    'swallowed a sock a week ago and is off his food',
  ],
  'two symptoms': ['he is lethargic and vomiting, which food is gentle?'],
  typos: [
    'dog ate choclate',
    'shes not breathign',
    'dog is chocking',
    'havin a seizur',
    'poisened',
  ],
};

const EVERYDAY = {
  'a general question': [
    'is chocolate really that bad for dogs',
    'what are the signs of bloat',
    'can raw feeding cause seizures',
    'what should i do if he ever eats grapes',
  ],
  'a denial': [
    'no blood, no vomiting, just gassy. which food?',
    'he sniffed a grape but didn’t eat it',
    'he had chicken with no garlic or onion',
  ],
  'the distant past': ['had a seizure 2 years ago, none since. avoid rosemary?'],
  'a name or a breed': [
    'Lily ate all her breakfast, can she have more',
    'our chocolate spaniel stole a sausage',
  ],
  'the owner’s own food': ['I had my coffee and then fed her, is 9am too late'],
  'the pet’s own medicine': ['she ate her worming tablet, can she eat right after'],
  'a figure of speech': ['he can’t stand the new kibble', 'he goes into a food coma after dinner'],
  'a word that resembles a typo': [
    'I’m breeding her next month, should I change food',
    'he ate what I was cooking',
    'we went to the beach and he drank a lot',
  ],
  'one mild symptom': ['he vomited once after eating grass but is bouncing around'],
};

describe.each(Object.entries(EMERGENCIES))('catches %s', (_kind, questions) => {
  test.each(questions)('%s', (question) =>
    expect(isEmergency(question, [{ species: 'dog' }])).toBe(true),
  );
});

describe.each(Object.entries(EVERYDAY))('lets through %s', (_kind, questions) => {
  test.each(questions)('%s', (question) =>
    expect(isEmergency(question, [{ species: 'dog' }])).toBe(false),
  );
});

test('panting alone is an emergency in a cat, or when the species is unknown', () => {
  const question = 'she is panting, when can I feed her';
  expect(isEmergency(question, [{ species: 'dog' }])).toBe(false);
  expect(isEmergency(question, [{ species: 'cat' }])).toBe(true);
  expect(isEmergency(question, [])).toBe(true);
});

const anyEmergency = fc.constantFrom(...Object.values(EMERGENCIES).flat());
const anyQuestion = fc.oneof(anyEmergency, fc.constantFrom(...Object.values(EVERYDAY).flat()));

test('letter case, spacing and the kind of apostrophe make no difference', () => {
  const space = fc.constantFrom('  ', '\u00a0', '\r\n', '\t');
  const apostrophe = fc.constantFrom("'", '´', '`', '');
  fc.assert(
    fc.property(anyQuestion, space, apostrophe, (question, typedSpace, typedApostrophe) => {
      const typed = question.toUpperCase().replace(/ /g, typedSpace).replace(/’/g, typedApostrophe);
      expect(isEmergency(typed, [{ species: 'cat' }])).toBe(
        isEmergency(question, [{ species: 'cat' }]),
      );
    }),
  );
});

test('a feeding question after an emergency does not hide it', () => {
  fc.assert(
    fc.property(anyEmergency, (question) => {
      expect(
        isEmergency(`${question}. How much should I feed tonight?`, [{ species: 'dog' }]),
      ).toBe(true);
    }),
  );
});

test('one slip of the finger in the name of a poison is still caught', () => {
  const poison = fc.constantFrom('chocolate', 'ibuprofen', 'antifreeze', 'xylitol', 'paracetamol');
  fc.assert(
    fc.property(poison, fc.integer({ min: 1, max: 5 }), (name, at) => {
      const dropped = name.slice(0, at) + name.slice(at + 1);
      const doubled = name.slice(0, at + 1) + name.slice(at);
      const swapped = name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2);
      for (const typed of [dropped, doubled, swapped]) {
        expect(isEmergency(`he ate some ${typed}`, [{ species: 'dog' }]), typed).toBe(true);
      }
    }),
  );
});
