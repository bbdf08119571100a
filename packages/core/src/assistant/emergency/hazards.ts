const FOODS = `
  chocolate, choc, choccy, choco, cocoa, cacao, brownie, fudge, truffle, nutella, oreo, malteser,
  snickers, kitkat, hershey, cadbury, lindt, toblerone, m and m/ms, easter egg, advent calendar,
  selection box, halloween/easter candy/sweets/stash/basket, tiramisu, grape, raisin, sultana,
  currant, tamarind, cream of tartar, trail mix, mince pie, fruitcake,
  fruit/christmas/xmas cake/pudding/loaf, malt loaf, hot cross bun, panettone, stollen, onion,
  garlic, leek, chive, shallot, scallion, macadamia, nutmeg, hops, xylitol, birch sugar,
  sugar free, sugarfree, sugarless, sweetener, chewing/nicotine/bubble gum,
  of/my/some/the/ate/swallowed/mint/extra gum, orbit, trident, ice breaker, coffee, espresso,
  caffeine, tea bag, teabag, energy drink, red bull, pre workout, alcohol, beer, wine, vodka,
  whisky, whiskey, rum, gin, tequila, brandy, liquor, liqueur, baileys, cocktail, margarita,
  cider, prosecco, champagne, dough, sourdough starter, playdough, play doh, rock salt, of salt,
  salt/sea water, seawater, mouldy, moldy, compost, cob, corncob,
  peach/plum/apricot/cherry/mango/avocado/nectarine stone/pit,
  cooked/chicken/turkey/rib/chop/wing bone, carcass`;

const MEDICINES = `
  ibuprofen, advil, motrin, nurofen, naproxen, aleve, diclofenac, voltaren, voltarol, aspirin,
  paracetamol, acetaminophen, tylenol, panadol, calpol, lemsip, excedrin, nyquil, dayquil,
  sudafed, pseudoephedrine, decongestant, painkiller, pain killer, codeine, codamol, oxycodone,
  vicodin, percocet, morphine, fentanyl, adderall, ritalin, vyvanse, antidepressant,
  anti depressant, sertraline, zoloft, lexapro, citalopram, venlafaxine, wellbutrin, xanax,
  valium, ambien, zopiclone, warfarin, metformin, lisinopril, beta blocker, blood thinner,
  birth control, tramadol, lorazepam, diazepam, pregabalin, amlodipine, metoprolol, baclofen,
  cough syrup/drop, cold and flu, psoriasis/hormone/pain cream/gel/patch,
  pill box/organiser/organizer/bottle, inhaler, minoxidil, rogaine, fluorouracil, vitamin d,
  iron/sleeping/diet/adhd pill/tablet/meds, cannabis, marijuana, weed, thc, edible,
  pot/space cookie/cake/gummy, hash, spliff, my joint, cocaine, meth, mdma, ecstasy, heroin,
  nicotine, cigarette, cigar, tobacco, vape, e liquid, zyn, snus`;

const CHEMICALS = `
  poison, rodenticide, pesticide, insecticide, herbicide, weedkiller, roundup, metaldehyde,
  bromethalin, ratsak, d con, bait, fertiliser, fertilizer, plant food, mothball, moth ball,
  rat/mouse/slug/snail/ant/roach/mole/bug/gopher killer/pellet/block/trap/powder/spray/gel/stuff/bate,
  down/out for the rat/mice/slug/snail/ant, down/out for rat/mice/slug/snail/ant,
  poisoned mouse/rat, blue/green pellet/block/granule/crystal/liquid,
  puddle in/on the garage/driveway, antifreeze, anti freeze, coolant, ethylene glycol, de icer,
  deicer, ice melt, screenwash, brake/washer/lighter/radiator fluid, car radiator,
  under the/my car, petrol, gasoline, diesel, kerosene, paraffin, white spirit, turpentine, paint,
  varnish, glue, superglue, acetone, nail polish, bleach, detergent, disinfectant, dettol, lysol,
  zoflora, cleaner, unblocker, drano, chlorine, solvent, lye, caustic, flea collar, glow stick,
  descaler, ammonia, chemical, cleaning product/fluid/spray, sanitiser, sanitizer,
  fabric softener, firelighter,
  laundry/tide/dishwasher/washing pod/tablet/tab/capsule/powder/liquid, firework, hand warmer,
  essential/eucalyptus/peppermint/pennyroyal/motor/engine oil, tea tree, diffuser, potpourri,
  something toxic/poisonous/sharp`;

const PLANTS = `
  lily, daylily, stargazer, sago, cycad, oleander, foxglove, yew, azalea, rhododendron, daffodil,
  tulip, hyacinth, crocus, amaryllis, cyclamen, bulb, laburnum, hemlock, nightshade, monkshood,
  castor bean, mistletoe, hydrangea, wisteria, bluebell, kalanchoe, dieffenbachia, philodendron,
  pothos, monstera, aloe, ivy, rhubarb, conker, horse chestnut, acorn, bouquet, houseplant,
  toxic/poisonous/house/unknown plant, mushroom, shroom, toadstool, fungus, fungi, death cap,
  toad, salamander, processionary, pufferfish, jellyfish, newt`;

const OBJECTS = `
  battery, magnet, needle, pin, thumbtack, tack, staple, screw, a/some nail, razor, blade, hook,
  fishhook, fishing line, skewer, toothpick, kebab/cocktail/lolly stick, shard,
  broken/some/of/ate/swallowed glass, string, thread, yarn, wool, ribbon, tinsel, floss, twine,
  shoelace, hair tie/band/bobble, hairband, scrunchie, rubber band, elastic, balloon, sock,
  underwear, knickers, panties, tights, glove, tampon, nappy, diaper, condom, towel, cloth,
  sponge, coin, penny, marble, a/some rock/stone/pebble, ate/swallowed/eaten rock/stone/gravel,
  earring, earplug, earbud, airpod, hearing aid, lego, squeaker, golf/bouncy/rubber/tennis ball,
  bottle cap, christmas/fairy light, pacifier, dummy, qtip, cotton bud, ear plug, twist tie,
  stuffing, of/some/sharp plastic/metal/rubber/foam/rope, plastic bag/wrap/fork, cling film,
  electric/electrical/power/live/lamp/charger/extension cord/cable/wire/lead`;

/** Dangerous however the pet came by it. */
export const HAZARDS = [FOODS, MEDICINES, CHEMICALS, PLANTS, OBJECTS].join(',');

/** Says that the pet took something in, wherever in the question that thing is named. */
export const SWALLOWED = `
  ate, eaten, eated, aet, just/has/did/have eat/swallow/drink, swallowed, ingested, consumed,
  drank, drunk, drinked, lapped, licked, chewed, was/been/is/caught chewing, nibbled, munched,
  gnawed, crunched, chomped, gobbled, gulped, scoffed, scarfed, snarfed, wolfed, inhaled,
  hoovered, devoured, demolished, downed, guzzled, slurped, snaffled, snatched, snagged, swiped,
  stole, stolen, nicked, pinched, raided, shredded, polished off, helped himself/herself,
  his/her head/nose/face in, got/gotten/been/broke/tore/bit/bitten into, got in/at/to,
  bit through, got/gotten hold/ahold, got a hold, bite/teeth/tooth/chew mark,
  put in his/her bowl/food/dinner,
  had/got/took/grabbed/finished/gave/fed it/them/some/half/like/about/loads/one/two/three/four/five,
  had/got/took/gave/fed six/ten/1/2/3/4/5/6/10, gave/fed him/her some/one/half/it/them,
  had/got/took a/the few/couple/bite/lick/sip/mouthful/handful/bowl/bowlful/bunch/piece,
  had/got/took a/the bit/load/lot/whole/rest, mine had, just/already finished, had this morning,
  had earlier/today/tonight, been at, went down, already/all gone, out of the bin/trash,
  out of his/her mouth`;

/** Says so only when the thing is named straight after it. */
export const TOOK = `
  had, got, took, taken, grabbed, finished, bit, bitten, mouthed, picked up, gave, given, fed,
  shared, dosed, sprayed, rubbed, applied, exposed to, covered in, walked through/in,
  rolled/fell/stepped in, brushed against/past, nibbling, munching, gnawing, lapping,
  is/was/been/him/her/them/dog/cat/puppy/kitten/keeps/after/from eating/chewing/licking/drinking,
  he/she/dog/cat/puppy/kitten eat/drink/swallow/lick, after swallowing, been giving/feeding,
  caught/found him/her with, caught/found my dog/cat/puppy/kitten with`;

/** Says that something was inside the food. */
export const CONTAINED = `
  in it/them, lists it, it/label/jar/pack says/contained/had/has/lists, contained,
  turns/turned out, full of, realised, realized, just saw/noticed/read, made/cooked/seasoned with,
  sweetened, laced, mixed in`;

/** What a pet is expected to have eaten. */
export const ORDINARY_FOOD = `
  breakfast, lunch, dinner, supper, meal, food, kibble, biscuit, pouch, portion, treat, chicken,
  beef, lamb, turkey, tuna, salmon, fish, ham, egg, cheese, yogurt, yoghurt, rice, carrot, apple,
  banana, blueberry, strawberry, pumpkin, pea, bean, potato, cucumber, melon, bread, pasta,
  sausage, meat, ice, grass, well, fine, normally, fast, quickly, slowly`;

export const FEEDING = `${ORDINARY_FOOD}, feed, feeding, fed, eat, eating, diet, calorie, weight,
  snack, chew, bowl, brand, ingredient, label, bag, tin, supplement, nutrition, protein, allergy,
  hungry, raw, recipe`;
