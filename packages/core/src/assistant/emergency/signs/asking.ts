import { except, inOrder, says, unless } from './sign';
import { ANIMAL, PET, VOMITING } from './wording';

/** The owner asks for emergency help, or names a condition that needs it. */
export const ASKING = [
  except(
    `emergency kit/fund/food/supply/stash/plan/ration, in/of an emergency,
    emergency vet said/gave/prescribed/recommended, nothing urgent`,
    unless(
      'insurance, cover, budget',
      says(`emergency, urgent, urgently, in crisis, in critical condition, sos, 911, er, e vet,
        evet, out of hours, after hour vet, 24 hour/hr/7 vet/clinic/animal,
        vet now/asap/immediately/tonight, vet right now/away,
        poison control/line/helpline/hotline/center/centre, poisonline, life threatening,
        nearest/closest vet/animal/clinic, rush+ to vet, rush him in,
        lethal/fatal/toxic dose/amount, induce+ vomit+, cpr, antidote, activated charcoal`),
    ),
  ),
  inOrder('how to/do/can, should/do i, trying/tried to', 'make, get', VOMITING),
  except(
    `dying for/to, im/am dying, survive in/without/off,
    dead fussy/picky/greedy/keen/set/cute/lazy/skinny/good/happy`,
    says(`dying, dieing, going/about to die, gonna/will/might die, will ${PET} die, want to die,
      ${PET} is dead, is ${PET} dead, almost/half/looks dead, near death, barely alive,
      ${PET} survive, to survive, resuscitate+, revive+, back to life, not/wont make it through,
      survive night, survive through night,
      save his life, to/i save ${PET}, help save`),
  ),
  except(
    `anti/about/for/against bloat, is bloat, because of bloat, me a heart attack,
    i had a heart attack, parvo/distemper/tetanus shot`,
    unless(
      `vaccine, vaccination, booster, jab, survivor, negative, prone, risk, prevention, bowl,
      feeder, yard, soil, disinfect+, contagious`,
      says(`parvo, parvovirus, distemper, panleukopenia, bloat, gdv, torsion, pyometra, sepsis,
        septic, blockage, obstruction, obstructed, foreign body/object, ketoacidosis, dka, hypo,
        hypoglycemia, hypoglycemic, low blood sugar, eclampsia, milk fever, prolapse+, thrombus,
        pneumonia, jaundice+, concussion, tetanus, maggot, anaphylaxis, anaphylactic,
        heatstroke, sunstroke, heat/sun stroke/exhaustion, overheat+, hypothermia, frostbite,
        had/having/has/be/possible/it stroke, look+/seem+ like a stroke, heart attack,
        fading kitten/puppy, leptospirosis, meningitis, encephalitis, peritonitis, botulism,
        babesiosis, alabama rot, hge, ahds, imha, hemorrhagic, haemorrhagic, intussusception,
        pneumothorax, embolism, addisonian crisis,
        twisted stomach/gut, stomach twisted/flipped, fluid in his lung, asthma attack,
        severe/bad/serious allergic/reaction, having an allergic`),
    ),
  ),
  unless('per, daily, left, missed, need, vaccine', says('2/3/4 dose')),
  except(
    `i/you/to/me/people/and stroke, stroke ${ANIMAL},
    for/like/love/want/enjoy/gave/give a stroke`,
    says('stroke'),
  ),
  says('gravely/critically/deathly/desperately/dangerously ill/sick/unwell'),
  inOrder('liver, heart, lung, organ', 'failing, shutting down, giving out'),
  inOrder('intense/violent/extreme/awful/terrible/horrible/major/scary', 'reaction'),
  inOrder('something', 'really/very/seriously/badly/terribly/horribly wrong'),
  except(
    'food poisoning',
    says(`poisoned, poisoning, toxicity, ingestion, overdose+, double/triple/extra dose/dosed,
      is/looks/seems/acting stoned/drugged`),
  ),
];
