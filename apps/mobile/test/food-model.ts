/**
 * What people did to foods, with no scans, cells or stamps: facts, and which phone has heard of
 * each. A `naming` is a source's word that a food is in a scan.
 */
export function foodModel() {
  const onServer = new Set();
  const everRemoved = new Set();
  const newRecipes = new Set();

  const factsOf = (phone, kind) =>
    [...phone.heard].filter((fact) => fact.kind === kind && !fact.removed);
  const namingsIn = (phone, scanId) =>
    factsOf(phone, 'naming').filter((fact) => fact.scanId === scanId);

  return {
    factsOf,
    namingsIn,
    newRecipes,

    name(phone, scanId, foods, how) {
      for (const food of foods) phone.heard.add({ kind: 'naming', scanId, food, ...how });
    },

    /** Only what this phone has heard of can have been on its screen. */
    remove(phone, scanId, what, isMeant) {
      everRemoved.add(`${scanId} ${what}`);
      for (const naming of namingsIn(phone, scanId).filter(isMeant)) naming.removed = true;
    },

    /** An entry that the owner has answered is not new when a rescan brings it again. */
    standing: (namings) =>
      namings.filter(
        ({ removed, by, scanId, food }) =>
          !removed &&
          !(
            by === 'catalogue' &&
            [food, 'entry'].some((what) => everRemoved.has(`${scanId} ${what}`))
          ),
      ),

    sync({ heard }) {
      heard.forEach((fact) => onServer.add(fact));
      onServer.forEach((fact) => heard.add(fact));
    },
  };
}
