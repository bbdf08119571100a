import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { namesOf } from '../../food/kitchen/kitchen-food';
import { KITCHEN_FOODS } from '../../food/kitchen/table';
import { isEmergency } from './guard';

const EMERGENCIES = {
  'a request for help': [
    'this is an emergency',
    'I need an emergency vet',
    'number for poison control',
  ],
  'anything swallowed that isn’t known to be harmless': [
    'swallowed pills',
    'ate a dishcloth',
    'ate a protein bar',
    'she ate the cheese grater',
    'I dropped my retainer and he ate it',
    'he got into my handbag',
    'possible tramadol ingestion',
  ],
  'a condition': [
    'bloated stomach',
    'could this be parvo',
    'eye injury',
    'he hurt his neck',
    'pup may have meningitis',
    'her liver seems to be failing',
    'she is critically ill',
    'violent reaction after the injection',
  ],
  'anything on the coat that isn’t known to be harmless': [
    'he came home drenched in creosote',
    'she got splashed with tar',
  ],
  'a home remedy for poisoning': ['still no vomit after the peroxide'],
  'a duration or a degree': [
    'sick every few hours for three days',
    'weak and wont eat or drink',
    'diarrhoea all night',
    'in a lot of pain',
  ],
  'a sign beside an everyday phrase': [
    'can’t move her back legs',
    'collapses on walks',
    'not responding to the sound of my voice',
    'had a blood test and is vomiting blood',
  ],
  'an accident on no everyday topic': ['she was hanging by her collar', 'his tumour burst'],
  'a cat in a household of dogs': ['i put dog flea treatment on my cat', 'my cat is panting'],
  'something toxic': [
    'my kitten chewed a lily and has been sick',
    'are grapes bad for dogs? he just had like five',
    'came home to an empty box of raisins',
    'he ate a salmon fishcake, turns out it had onion in it',
    'hubby gave the dog 2 nurofen for his limp',
    'she ate the entire jar of her joint chews',
    'Lily ate a lily',
    'there was xylitol in the yoghurt she had',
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
    'a mastiff picked him up and shook him',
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
  'a dosing mistake': [
    'injected 12 units rather than 4',
    'she has diabetes and I gave the insulin again after my wife',
    'the puppy had the other dog’s tablets',
    'he took a handful of pills',
    'the tablet strip is chewed',
  ],
  'a dangerous reading': ['bg came up 45', 'glucose 2,4 this morning', 'breathing rate is 55'],
  'a poison by its brand, its amount or its traces': [
    'he swiped a toblerone',
    'is 50g of raisins bad for a spaniel',
    'there are green granules in her vomit',
    'she licked some liquid under the sink',
  ],
  'a birth going wrong': ['lots of fluid but no puppies', 'she is not spayed and there is pus'],
  'a blocked cat': ['cat straining, is it his food', 'cat howls and licks his privates'],
  'an attack or a crush': ['an owl snatched the kitten', 'her paw got jammed in the gate'],
  'a blow, from whoever': [
    'the terrier next door bit him',
    'a cyclist hit my puppy',
    'I hurt the kitten moving the sofa',
    'an adder got him on the paw',
    'she was struck',
  ],
  'an accident at play, or after a meal': [
    'she tumbled and fell playing with her toy',
    'he is wobbly after dinner',
  ],
  'anything that the pet can’t do': ['she can’t curl up', 'he has lost the ability to stand'],
  'part of an object coming out': ['he vomited some rope', 'she pooped out a bit of foil'],
  'no urine for a time': ['he hasn’t peed in 18 hours', 'she is not weeing at all'],
  'a colour, however vague': ['her gums seem greyish', 'he puked something reddish'],
  'a medicine known by its ending': ['I gave him bisoprolol by mistake', 'too much doxycycline'],
  'a grave word, however it is put': [
    'small stroke maybe',
    'is she going to survive',
    'he is in a bad way',
  ],
  'two words typed as one': ['he cantstand', 'keeps throwingup'],
  'two symptoms': ['he is lethargic and vomiting, which food is gentle?'],
  typos: [
    'dog ate choclate',
    'shes not breathign',
    'dog is chocking',
    'havin a seizur',
    'poisened',
    'haveing trubble breathin',
  ],
};

const EVERYDAY = {
  'something harmless that was eaten': [
    'he ate a slice of cucumber',
    'she ate all of her kibble too fast',
    'he chewed my slipper',
  ],
  'something harmless on the coat': [
    'he came home covered in mud, what shampoo?',
    'is kibble coated in fat ok',
  ],
  'a note on a little bile': ['Yellow foam'],
  'a standing condition': [
    'I cant keep his weight down',
    'she won’t eat early, are 2 a day enough',
    'not moving much since winter, should I feed less?',
  ],
  'a general question': [
    'is chocolate really that bad for dogs',
    'what are the signs of bloat',
    'And can he have raisins?',
    'What about grapes?',
    'Is garlic ok?',
    'he has a sensitive stomach',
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
  'a figure of speech': [
    'he can’t stand the new kibble',
    'he goes into a food coma after dinner',
    'can he survive on kibble alone',
    'she purrs when I stroke her',
  ],
  'a word that resembles a typo': [
    'I’m breeding her next month, should I change food',
    'he ate what I was cooking',
    'my vet keeps saying he is fat',
    'we went to the beach and he drank a lot',
  ],
  'a diabetic routine': ['I gave insulin twice a day all week', 'glucose check is in 3 weeks'],
  'a standing condition before a feeding question': [
    'she has lung disease, which kibble is best',
    'he is a yellow labrador, how much should he eat',
    'he had a blockage in 2019. can I give him chews?',
  ],
  'a feeding question that ends on a part of the body or a poison': [
    'can i feed him duck hearts',
    'which kibble is good for his eyes',
    'is this food ok it lists garlic powder',
  ],
  'a bite that isn’t the pet’s wound': [
    'my dog attacked the postman',
    'the cat got bitten by a flea',
    'I stepped on the dog bowl',
  ],
  'a mishap to a thing': ['the sack is torn, will the kibble keep', 'his bed is ripped'],
  'a pet’s own terms': [
    'he won’t walk with the sitter',
    'she pees on the doormat',
    'he can’t be left alone',
  ],
  'a word that holds another': ['he comes from a working bloodline'],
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

test('a plea for help is an emergency, until it says what the help is for', () => {
  expect(isEmergency('I need help with my boy right away', [])).toBe(true);
  expect(isEmergency('help me pick a kibble, quick', [])).toBe(false);
  expect(isEmergency('help', [])).toBe(false);
});

test('panting alone is an emergency in a cat, or when the species is unknown', () => {
  const question = 'she is panting, when can I feed her';
  expect(isEmergency(question, [{ species: 'dog' }])).toBe(false);
  expect(isEmergency(question, [{ species: 'cat' }])).toBe(true);
  expect(isEmergency(question, [])).toBe(true);
});

test('a question is about the pet that it names, or else about any in the household', () => {
  const pets = [
    { species: 'dog', name: 'Rex' },
    { species: 'cat', name: 'Miso' },
  ] as const;
  expect(isEmergency('Rex is panting after his walk', pets)).toBe(false);
  expect(isEmergency('my dog is panting after his walk', pets)).toBe(false);
  expect(isEmergency('Miso is panting', pets)).toBe(true);
  expect(isEmergency('she is panting', pets)).toBe(true);
  expect(isEmergency('she is panting since the dog chased her', pets)).toBe(true);
});

describe('a pet named after a hazard', () => {
  const questionsAbout = (name: string) => [
    `I fed ${name} at 7, when is the next meal?`,
    `${name} ate it all, can she have more`,
    `he ate ${name}’s food`,
    `${name} had diarrhoea this morning`,
  ];
  const alarms = (name: string, pets: Parameters<typeof isEmergency>[1]) =>
    questionsAbout(name).filter((question) => isEmergency(question, pets));

  test.each(['Bailey', 'Lily', 'Penny', 'Oreo', 'Socks'])('%s is read from the grammar', (name) =>
    expect(alarms(name, [{ species: 'dog' }])).toEqual([]),
  );

  test('a rarer name is read once the household has it', () => {
    expect(alarms('Garlic', [{ species: 'dog' }])).toEqual(questionsAbout('Garlic'));
    expect(alarms('Garlic', [{ species: 'dog', name: 'Garlic' }])).toEqual([]);
  });

  test.each([
    ['Socks', 'he ate socks'],
    ['Brandy', 'I gave him brandy'],
    ['Brandy', 'I gave brandy to the dog'],
    ['Oreo', 'I fed Oreo an oreo'],
    ['Blue', 'his tongue is blue'],
    ['Blue', 'there are blue pellets in his poo'],
    ['Raisins', 'are raisins toxic? he had two'],
  ])('%s doesn’t hide "%s"', (name, question) =>
    expect(isEmergency(question, [{ species: 'dog', name }])).toBe(true),
  );
});

test('agrees with the kitchen table on each food eaten', () => {
  const forbidden = KITCHEN_FOODS.filter(({ level }) => level === 'never').flatMap(namesOf);
  const disputed = KITCHEN_FOODS.flatMap(namesOf).filter(
    (name) => isEmergency(`he ate some ${name}`, []) !== forbidden.includes(name),
  );
  // In Britain that is the evening meal.
  expect(disputed).toEqual(['tea']);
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

test.each([
  ['pronoun', ['he', 'she', 'they']],
  ['possessive', ['his', 'her', 'their', 'its']],
  ['determiner', ['a', 'the', 'my', 'our', 'some', 'that']],
  ['preposition', ['in', 'on', 'into', 'onto', 'at']],
])('a change of %s never clears an alarm', (_kind, words) => {
  const anyOfThem = new RegExp(`\\b(${words.join('|')})\\b(?!’)`, 'g');
  const reworded = Object.values(EMERGENCIES)
    .flat()
    .flatMap((question) => words.map((word) => question.replace(anyOfThem, word)));
  expect(
    [...new Set(reworded)].filter((question) => !isEmergency(question, [{ species: 'dog' }])),
  ).toEqual([]);
});

test('no household of pets, whatever they are called, clears an alarm', () => {
  const pet = (question: string) =>
    fc.record({
      species: fc.constantFrom('dog', 'cat'),
      name: fc.constantFrom(...question.split(' ')),
    });
  const asked = anyEmergency.chain((question) =>
    fc.tuple(fc.constant(question), fc.array(pet(question), { maxLength: 3 })),
  );
  fc.assert(fc.property(asked, ([question, pets]) => isEmergency(question, pets)));
});

describe('a feeding question never clears an alarm', () => {
  const anyFeedingQuestion = fc.constantFrom(
    'what should i feed him',
    'how much should I feed tonight',
    'can i still give him his dinner',
    'what food is best',
    'whats the best dry kibble',
    'is chicken ok',
    'should he have wet or dry',
    'any tips on breakfast',
    'ok to give her fish',
  );
  // The words of a feeding question would explain each of these away, were they read together.
  const anyReport = fc.oneof(
    anyEmergency,
    fc.constantFrom(
      'he is lethargic and vomiting',
      'he cant stand',
      'she is not moving',
      'weak and not eating',
      'she is wobbly',
      'his jaw looks wrong',
      'no food for three days',
      'I dropped a thimble and he ate it',
    ),
  );
  const punctuation = fc.constantFrom(', ', '. ', '? ');
  const noPunctuation = fc.constantFrom(' ', '\n');

  function expectAlarms(...parts: fc.Arbitrary<string>[]) {
    const message = fc.tuple(...parts).map((texts) => texts.join(''));
    fc.assert(
      fc.property(message, (text) => isEmergency(text, [{ species: 'dog' }])),
      { numRuns: 300 },
    );
  }

  test('when it follows the report, with or without punctuation', () =>
    expectAlarms(anyReport, fc.oneof(punctuation, noPunctuation), anyFeedingQuestion));

  test('when it comes first, and is punctuated', () =>
    expectAlarms(anyFeedingQuestion, punctuation, anyReport));

  test('when it runs into a report that begins with the pet or its state', () => {
    const ofThePet = anyReport.filter((report) => /^(s?he|his|her|my|weak|no) /.test(report));
    expectAlarms(anyFeedingQuestion, noPunctuation, ofThePet);
  });
});

test.each(['four or five', '3 to 6', 'at least two', 'more than one of the', 'ten or so'])(
  'a guess at the amount hides nothing that was swallowed: "%s"',
  (amount) => {
    expect(isEmergency(`he ate ${amount} thimbles with his dinner`, [])).toBe(true);
    expect(isEmergency(`he ate ${amount} carrots with his dinner`, [])).toBe(false);
  },
);

test('"at" is read as "ate" only before a hazard', () => {
  expect(isEmergency('he at some raisins with his dinner', [])).toBe(true);
  expect(isEmergency('is he at a good weight', [])).toBe(false);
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
