import { CHEWABLE, EDIBLE, FEEDING, FORBIDDEN } from './harmless';
import { NO_HAZARD, OBJECTS, POISONS } from './hazards';
import { isPetName, mayBeName, type HouseholdPet } from './pets';
import type { Reading } from './reading';
import { between, terms, wordSet, type Terms } from './terms';
import { clearOf, wordsBetween, type Mention } from './words';

const LISTS = {
  /** Whatever follows is an alarm, unless it is edible. */
  swallowed: terms(`
    ate, eaten, eated, just/has/did eat/swallow/drink, swallowed, ingest+, consumed, drank, drunk,
    lapped, gobbled, gulped, scoffed, scarfed, wolfed, inhaled, hoovered, devoured, guzzled,
    demolished, downed, necked, snarfed, slurped, chowed, licked up,
    polished/chewed/gnawed/bit/bitten off, helped himself to, tucked into, after swallowing,
    he/dog/cat/puppy/kitten swallow, from swallowing,
    managed/decided to eat/swallow/drink, accidentally/accidently eat/swallow/drink`),
  /** Whatever follows is an alarm, unless it is chewable. */
  mouthed: terms(`
    chewed, licked, nibbled, munched, gnawed, crunched, chomped, stole, stolen, snatched, snaffled,
    raided, nicked, pinched, swiped, scavenged, snuck, sneaked, made off with, bit/bitten through,
    got/gotten/broke/tore/ripped/bit/bitten into, got/gotten in to, got/gotten hold/ahold,
    took a bite/lick/sip/mouthful, chewed/nibbled/munched/gnawed in, was/caught/found chewing in`),
  /** An alarm only before a poison or a dangerous object. */
  eating: terms(`
    is/was/been/keeps/after/from/caught/found/saw/started/dog/cat/puppy/kitten eating/drinking,
    he/dog/cat/puppy/kitten eat/drink/at, got/gotten/been/getting/tucked in, cant stop him eating`),
  /** An alarm only before a poison. */
  exposed: terms(`
    had, got, took, taken, grabbed, finished, bit, bitten, mouthed, picked up, gave, given, giving,
    fed, shared, dosed, sprayed, applied, exposed/exposure to, contact with, covered in, licking,
    chewing, nibbling, munching, gnawing, lapping, sucked, tasted, destroyed, shredded,
    tore/ripped open/up/apart,
    walked/rolled/fell/stepped in/through, brushed against, been feeding,
    he/dog/cat/puppy/kitten found/lick/chew/caught, caught/found with,
    caught/found dog/cat/puppy/kitten with`),
  notThePet: terms(`
    i ate/had/got/took/drank/finished/grabbed/picked, i was eating/drinking,
    i just/already/has had/ate/finished/took, nearly/almost ate/swallowed/gave/fed,
    barely/hardly/last ate/eaten/drank/drunk, vet gave, act+/walk+/look+/seem+/like/is drunk,
    ate/eaten/drank/drunk nothing/no/anything, always ate/eaten`),
  poisons: terms(POISONS),
  objects: terms(OBJECTS),
  noHazard: terms(NO_HAZARD),
  edible: terms(EDIBLE),
  /** "Jelly beans" are no beans. */
  misnamed: terms(FORBIDDEN.filter((name) => name.includes(' ')).join()),
  chewable: terms(CHEWABLE),
  feeding: terms(`${FEEDING}, more`),
  /** Says that something was inside the food. */
  contained: terms(`
    in it, lists it, it/label/jar/pack/which says/had/has/lists, contain+, turns/turned out,
    realised, realized, just saw/noticed/read, made/cooked/seasoned with, sweetened, laced`),
  /** Nobody measures a poison out of curiosity. */
  measured: terms(`
    ${between(1, 500)} g/gram/mg/ml/oz/ounce/piece/slice/square/bar/tablet/pill`),
  /** Amounts that hold a word which would otherwise end the name of a thing. */
  estimates: terms(`
    at least, up/close to, more/less than, as much/many as, or so,
    ${between(1, 20)} or/to ${between(2, 30)}`),
  /** Says that a hazard is no longer where it was. */
  traces: terms(`
    missing, gone, disappeared, empty, wrapper, torn/ripped open, bite/teeth/tooth/chew mark,
    in/of/from/round/around his mouth, in/over his fur/coat/paw/skin/face/eye/nose, pollen,
    in his sick/vomit/puke/poo/poop/stool, spilled/spilt/splashed in/over dog/cat/puppy/kitten,
    all over dog/cat/puppy/kitten`),
};

/** Say how much of a thing, and not what it is. */
const AMOUNTS = wordSet(`
  of, up, down, through, open, like, about, around, almost, nearly, maybe, only, just, all, whole,
  entire, half, most, rest, part, piece, slice, chunk, cube, bite, little, lot, alot, few, couple,
  several, bunch, load, ton, small, tiny, big, large, huge, amount, too, very, really, way, quite,
  pretty, much, many, more, less, extra, any, own, cup, tin, scoop, spoonful, g, gram, oz, lb,
  pound, bowlful, handful, everything, whatever, breast, usual, normal, new, old, other, another,
  first, second`);

/** End the name of a thing. */
const AFTER_A_THING = wordSet(`
  in, under, behind, beside, near, outside, during, off, from, out, for, to, by, with, without, as,
  than, so, or, if, when, while, after, before, since, until, which, what, why, how, i, im, he, is,
  was, has, had, will, would, should, can, could, do, does, did, not, wont, cant, today, tonight,
  yesterday, earlier, ago, last, morning, afternoon, evening, night, day, hour, hrs, minute, min,
  week, time, again, once, twice, already, yet, every, well, fine, ok, okay, good, great, fast,
  quickly, slowly, normally, happily, right, straight, clean, apart, please, help, no, seems, lol,
  haha, oops, pls, plz, anyway, instead, somehow`);

const STANDS_FOR_A_THING = wordSet(
  'it, 1/2/3/4/5/6/7/8/9/10, few, couple, several, piece, bite, bowlful, handful',
);

const MOST_WORDS_TO_A_HAZARD = 6;

export const SWALLOWING_WORDS = [...Object.values(LISTS).flat(3), ...AMOUNTS, ...AFTER_A_THING];

function follows(verb: Mention, { start, clause }: Mention): boolean {
  return clause === verb.clause && start >= verb.end && start - verb.end <= MOST_WORDS_TO_A_HAZARD;
}

function hazardsIn(list: Terms, reading: Reading, pets: readonly HouseholdPet[]): Mention[] {
  return clearOf(reading.named(list), reading.occurring(LISTS.noHazard)).filter(
    ({ start, end }) =>
      !(isPetName(reading.words, start, pets) && mayBeName(reading.words[end - 1], pets)),
  );
}

export function namesPoison(reading: Reading, pets: readonly HouseholdPet[]): boolean {
  return hazardsIn(LISTS.poisons, reading, pets).length > 0;
}

/** What a verb's object is, by its last noun: a "cheese wrapper" is no cheese. */
function objectOf(verb: Mention, harmless: Mention[], { words, occurring }: Reading) {
  const estimates = occurring(LISTS.estimates);
  const isEstimate = (at: number) => estimates.some(({ start, end }) => start <= at && at < end);
  const rest = words.slice(verb.end).filter(({ clause }) => clause === verb.clause);
  const length = [...rest, null].findIndex(
    (word, at) =>
      !word ||
      (!isEstimate(verb.end + at) &&
        (AFTER_A_THING.has(word.text) || (at > 0 && word.text === 'up'))),
  );
  const phrase = rest.slice(0, length).map(({ text }, offset) => ({ text, at: verb.end + offset }));
  const named = phrase.filter(
    ({ text, at }) => !isEstimate(at) && !AMOUNTS.has(text) && !/^(\d|it$)/.test(text),
  );
  const noun = named.findLast(({ text }) => !/..(ly|ed|ing)$/.test(text)) ?? named.at(-1);

  if (!noun) return phrase.some(({ text }) => STANDS_FOR_A_THING.has(text)) ? 'pronoun' : 'none';
  const isHarmless = harmless.some(({ start, end }) => start <= noun.at && noun.at < end);
  return isHarmless ? 'harmless' : 'unknown';
}

/** Whether the pet took in a hazard, or anything that isn't known to be harmless. */
export function swallowedDanger(reading: Reading, pets: readonly HouseholdPet[]): boolean {
  const { words, occurring, reported } = reading;
  const verbs = (list: Terms) => clearOf(reported(list), occurring(LISTS.notThePet));
  const poisons = hazardsIn(LISTS.poisons, reading, pets);
  const hazards = [...poisons, ...hazardsIn(LISTS.objects, reading, pets)];
  const isLaced = poisons.length > 0 && reported(LISTS.contained).length > 0;

  const isListedAfter = (verb: Mention, { start, sentence, clause }: Mention) =>
    sentence === verb.sentence &&
    start >= verb.end &&
    words
      .slice(0, start)
      .filter((word) => word.clause === clause)
      .every(({ text }) => text === 'and' || AMOUNTS.has(text) || /^\d/.test(text));

  function tookDanger(list: Terms, harmless: Terms, known: Mention[]): boolean {
    return verbs(list).some((verb) => {
      if (known.some((hazard) => follows(verb, hazard) || isListedAfter(verb, hazard))) return true;
      switch (objectOf(verb, clearOf(occurring(harmless), occurring(LISTS.misnamed)), reading)) {
        case 'unknown':
          return true;
        case 'harmless':
          return isLaced;
        case 'pronoun':
          return known.length > 0 || occurring([...LISTS.feeding, ...harmless]).length === 0;
        case 'none':
          return poisons.length > 0 || known.some(({ sentence }) => sentence === verb.sentence);
      }
    });
  }

  const precedes = (list: Terms, known: Mention[]) =>
    verbs(list).some((verb) => known.some((hazard) => follows(verb, hazard)));

  /** "Grapes? He had two", or "there was onion in what he had". */
  function refersToAPoison(verb: Mention): boolean {
    const endsItsClause = words[verb.end]?.clause !== verb.clause;
    return endsItsClause
      ? poisons.some(({ clause }) => clause === verb.clause)
      : poisons.length > 0 && objectOf(verb, [], reading) === 'pronoun';
  }

  return (
    tookDanger(LISTS.swallowed, LISTS.edible, hazards) ||
    tookDanger(LISTS.mouthed, LISTS.chewable, poisons) ||
    precedes(LISTS.eating, hazards) ||
    precedes(LISTS.exposed, poisons) ||
    verbs(LISTS.exposed).some(refersToAPoison) ||
    reported([...LISTS.traces, ...LISTS.measured]).some((trace) =>
      poisons.some((poison) => wordsBetween(trace, poison) <= MOST_WORDS_TO_A_HAZARD),
    )
  );
}
