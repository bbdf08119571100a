import { namesOf } from '../../food/kitchen/kitchen-food';
import { POISONOUS } from '../../food/kitchen/never';

/** Far more often a meal, a part of the mouth, or a rash. Swallowed, they still raise the alarm. */
const AMBIGUOUS = ['tea', 'gum', 'fungus'];

const FOODS = `
  ${POISONOUS.flatMap(namesOf)
    .filter((name) => !AMBIGUOUS.includes(name))
    .join()}, malteser,
  terry, toblerone, lindt, lindor, ferrero, kinder, smarties, quality street, milky way, dairy milk,
  jaffa cake, tim tam, snickers, kitkat, kit kat, hershey, cadbury, twix, reese, mars, m and m/ms,
  candy, advent calendar, selection box, nicotine/of gum, pre workout, playdough, play doh,
  rock/of salt, salt/sea water, seawater, cob, corncob,
  peach/plum/apricot/cherry/mango/avocado/nectarine stone/pit/seed,
  cooked/chicken/turkey/rib/chop/wing/pork/fish/steak bone, carcass`;

const MEDICINES = `
  ibuprofen, advil, motrin, nurofen, naproxen, aleve, diclofenac, voltaren, voltarol, aspirin,
  paracetamol, acetaminophen, tylenol, panadol, calpol, lemsip, excedrin, nyquil, dayquil, sudafed,
  decongestant, oxycodone, vicodin, percocet, morphine, fentanyl, adderall, ritalin, antidepressant,
  anti depressant, sertraline, zoloft, citalopram, escitalopram, lexapro, venlafaxine, effexor,
  duloxetine, cymbalta, bupropion, wellbutrin, quetiapine, seroquel, lithium, vyvanse, elvanse,
  concerta, baclofen, codamol, cocodamol, metformin, statin, beta blocker, methotrexate,
  fluorouracil, ambien, warfarin, blood thinner, birth control, cough syrup/drop, inhaler,
  minoxidil,
  psoriasis/hormone/estrogen/oestrogen/hrt/pain/chemo/zinc/nappy/diaper/rash cream/gel/patch,
  sudocrem, iron/sleeping/diet/adhd/human pill/tablet/meds/medicine, human medication/painkiller,
  cannabis, marijuana, weed, thc, edible, pot/space cookie/cake/gummy, hash, cocaine, meth, mdma,
  heroin, nicotine, cigarette, cigar, tobacco, vape`;

const CHEMICALS = `
  poison, toxin, rodenticide, pesticide, insecticide, herbicide, weedkiller, roundup, d con, decon,
  bait, fertiliser, fertilizer, plant food, mothball, moth ball, borax, boric acid, peroxide,
  rat/mouse/slug/snail/ant/roach/mole/bug/gopher killer/pellet/block/trap/powder/spray/gel/stuff,
  blue/green pellet/block/granule/crystal, antifreeze, anti freeze, coolant, ethylene glycol,
  de icer, deicer, ice melt/pack, screenwash, brake/washer/lighter/radiator fluid, petrol, gasoline,
  diesel, kerosene, white spirit, turpentine, paint, glue, superglue, acetone, bleach, clorox,
  detergent, disinfectant, dettol, lysol, cleaner, drano, chlorine, ammonia, chemical,
  cleaning product/fluid/spray/supply, sanitiser, sanitizer, fabric softener,
  laundry/tide/dishwasher/washing pod/tablet/tab/capsule/powder/liquid,
  essential/eucalyptus/peppermint/pennyroyal/motor/engine oil, tea tree, reed diffuser,
  diffuser oil, potpourri, hand warmer, oxygen absorber, pepper/bear spray,
  something toxic/poisonous`;

const PLANTS = `
  lily, lilly, daylily, sago, cycad, oleander, foxglove, yew, azalea, rhododendron, daffodil, tulip,
  hyacinth, crocus, amaryllis, bulb, hemlock, nightshade, castor bean, mistletoe, holly, hydrangea,
  poinsettia, dieffenbachia, philodendron, pothos, monstera, ivy, rhubarb, conker, acorn, bouquet,
  houseplant, toxic/poisonous/house/unknown plant, toad, salamander, pufferfish, jellyfish, newt`;

/** Dangerous however the pet came by it, and even if only licked. */
export const POISONS = [FOODS, MEDICINES, CHEMICALS, PLANTS].join();

/** What can block or pierce the gut. */
export const FOREIGN_BODIES = `
  battery, magnet, needle, pin, tack, staple, screw, razor, blade, hook, fishing line, skewer,
  toothpick, shard, glass, string, thread, yarn, ribbon, tinsel, floss, hair tie/band, rubber band,
  balloon, sock, underwear, tampon, coin, penny, marble, rock, stone, pebble, gravel, squeaker,
  plastic, metal, foil, wrapper, packaging, netting, rope, fabric, cloth, sponge`;

/** Dangerous once swallowed, even with food round it. Otherwise an everyday thing. */
export const OBJECTS = `
  ${FOREIGN_BODIES}, whole peach/plum/apricot/nectarine/mango, absorbent, silica, plant,
  flower, berry, pill, tablet, capsule, meds, medication, medicine, painkiller, drug, vitamin,
  gummy, trash, garbage, rubbish, bin, handbag, purse, backpack, cupboard, cabinet,
  electric/electrical/power/live/lamp/extension cord/cable/wire/lead`;

/** Everyday phrases that hold the name of a hazard. */
export const NO_HAZARD = `
  chocolate/choc lab/labrador/labradoodle/poodle/cockapoo/spaniel/cocker/dachshund/point/brown,
  chocolate/coffee coloured/colored, doggy/carob chocolate, dog safe/friendly chocolate,
  look/smell like chocolate, lily kitchen, string cheese/bean, grape tomato, coffee table/scoop/mug,
  black/red/white currant, edible chew/bone/stick, vacuum/ear/enzyme cleaner, hash brown,
  mushroom supplement, shop/button mushroom,
  xylitol/onion/garlic/caffeine/alcohol/chocolate/chemical free, grape/penny/coin sized/size,
  size of a grape/penny/coin/marble/raisin, cider vinegar, bladder/kidney stone,
  rotten tooth/teeth/egg, smell+ rotten, plastic/metal/glass bowl/dish/container,
  worming/worm/flea/heartworm pill/tablet/meds/medicine/medication, pill pocket, plant based`;
