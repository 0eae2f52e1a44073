// The model imports nothing from the app. A desk is the list of facts that it has heard of, oldest first,
// and each fact holds the ids of those that its desk knew: `seen`.

const knew = (fact, other) => fact.seen.has(other.id) || fact.step === other.step;

/** Those that no later one was made in knowledge of. There are several only where desks acted apart. */
const latest = (facts) => facts.filter((fact) => !facts.some((other) => other.id > fact.id && knew(other, fact)));

/** The facts that no standing void strikes. A void only ever strikes an older fact. */
function unvoided(facts) {
  const struck = new Set();
  for (const { id, strikes } of facts.toReversed()) if (strikes && !struck.has(id)) struck.add(strikes);
  return facts.filter(({ id }) => !struck.has(id));
}

const partUsed = ({ uses, amount }) => (uses.from === undefined ? [0, Infinity] : [uses.from, uses.from + amount]);

/** What can be used once goes to the first who uses it. Gives each later fact with the one that came before it. */
function repeatsIn(facts) {
  const repeats = new Map();
  const counted = [];
  for (const fact of facts.filter(({ uses }) => uses)) {
    const [from, to] = partUsed(fact);
    const first = counted.find((other) => {
      const [otherFrom, otherTo] = partUsed(other);
      return other.uses.what === fact.uses.what && from < otherTo && otherFrom < to;
    });
    if (first) repeats.set(fact, first);
    else counted.push(fact);
  }
  return repeats;
}

/** The part of a credit, a debt or a deposit that comes after all that these facts have used. */
function nextPart(facts, what) {
  const used = facts.filter(({ uses }) => uses?.what === what);
  return { what, from: Math.max(0, ...used.map((fact) => partUsed(fact)[1])) };
}

const sum = (items, amountOf = ({ amount }) => amount) => items.reduce((total, item) => total + amountOf(item), 0);

module.exports = { knew, latest, nextPart, repeatsIn, sum, unvoided };
