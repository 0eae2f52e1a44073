const { expect } = require('@playwright/test');

async function setPin(desk, pin) {
  await desk.field('New PIN').fill(pin);
  await desk.field('New PIN again').fill(pin);
}

async function enterPin(desk, pin) {
  await desk.field('PIN').fill(pin);
  await desk.id('save').click();
}

async function signIn(desk, name, pin) {
  await desk.button(new RegExp(`^${name}`)).click();
  await enterPin(desk, pin);
}

async function takeRecoveryCode(desk) {
  const code = await desk.id('recovery-code').innerText();
  await desk.button('I have written it down').click();
  return code;
}

/** Lan, a manager with PIN 2580, ends up signed in on Staff & Shifts. Gives her recovery code. */
async function setUpManager(desk) {
  await desk.page.goto('/staff');
  await desk.button('Set up a manager').click();
  await desk.field('Name').fill('Lan');
  await setPin(desk, '2580');
  await desk.save();
  const code = await takeRecoveryCode(desk);
  await expect(desk.text('Signed in as Lan')).toBeVisible();
  return code;
}

async function addClerk(desk) {
  await desk.button('Add staff').click();
  await desk.field('Name').fill('Mai');
  await setPin(desk, '1234');
  await desk.save();
}

module.exports = { addClerk, enterPin, setPin, setUpManager, signIn, takeRecoveryCode };
