const fc = require('fast-check');
const { index, oneIn, oneOf, pick } = require('./dice');

/**
 * Each thing that a desk does. `dice` are its random choices, and `suits` says which stays it mostly goes to.
 * `plan` turns the dice into one action, and gives it once for the app and once for the model.
 */
const ACTIONS = { ...require('./stay-steps'), ...require('./money-steps') };

const stepOf = (action) =>
  fc.record({
    action: fc.constant(action),
    dice: fc.record(ACTIONS[action].dice ?? {}),
    stay: index,
    anyStay: oneIn(8),
    byClerk: oneIn(5),
    tappedTwice: oneIn(6),
    secondsLater: oneOf(1, 1, 2, 300, 300, 4000, 30_000, 90_000),
  });

const anyStep = fc.oneof(
  ...Object.entries(ACTIONS).map(([action, { weight = 1 }]) => ({ weight, arbitrary: stepOf(action) })),
);

/** It opens with a tax and two bookings, so that the rest has something to work on. */
const sequence = fc
  .tuple(stepOf('setTax'), stepOf('walkIn'), stepOf('reserve'), fc.array(anyStep, { maxLength: 20, size: 'max' }))
  .map((steps) => steps.flat());

/** Gives nothing for a step that needs a stay while there is none. */
function planStep(step, scene) {
  const { suits = () => true, plan } = ACTIONS[step.action];
  const suited = scene.model.stays.filter(suits);
  const stay = pick(step.anyStay || suited.length === 0 ? scene.model.stays : suited, step.stay);
  if (!stay && !['reserve', 'walkIn', 'setTax'].includes(step.action)) return undefined;
  return plan({ ...scene, stay, byClerk: step.byClerk, id: scene.hotel.newId() }, step.dice);
}

module.exports = { ACTIONS, planStep, sequence };
