const { act, waitFor } = require('@testing-library/react-native');
const { fakeAppState } = require('../fakes/app-state');
const { device } = require('../fakes/expo-file-system');
const { button, find, launch, press, save, screen, shows, type } = require('./support/app');
const { z } = require('zod');
const { FormSheet } = require('@/components/forms/FormFrame');
const { TextField } = require('@/components/forms/TextField');
const { useActionForm } = require('@/components/forms/use-action-form');
const { openSheet } = require('@/components/ui/overlays');
const { checkApproved } = require('@/lib/actions/desk');
const { setLocalPurchase } = require('@/lib/device/billing');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { useAction } = require('@/lib/hooks/use-action');

const saved = jest.fn();

function waive(desk, { reason }) {
  checkApproved(desk);
  if (!reason) throw new Refusal('input.required', { field: 'reason' });
  return `${reason}: ${desk.need('staff', desk.staffId).name}, approved by ${desk.need('staff', desk.approvedBy).name}`;
}

function WaiveSheet() {
  const { run, preview } = useAction(waive);
  const schema = z.object({ reason: z.string() });
  const form = useActionForm({ schema, defaults: { reason: '' }, save: (input) => run(input).then(saved) });
  const { result, needsManager } = preview(form.read);
  return (
    <FormSheet icon="cash" title="Waive" form={form} sentence={needsManager && result} needsManager={needsManager}>
      <TextField label="Reason" {...form.bind('reason')} />
    </FormSheet>
  );
}

async function addProfile(opener, name, pin) {
  await press(await button(opener));
  await type('Name', name);
  await type('New PIN', pin);
  await type('New PIN again', pin);
  await save();
}

async function signIn(name, pin) {
  await press(await button(name));
  await type('PIN', pin);
  await save();
}

async function approve(pin) {
  await type('Manager’s PIN', pin);
  await press('approve');
}

let switchTo;

beforeEach(async () => {
  device.reset();
  switchTo = fakeAppState();
  await setLocalPurchase('business', '2999-01-01T00:00:00.000Z');
  await launch();
  await type('Property name', 'Lotus Guesthouse');
  await save();
  await launch('/staff');
  await addProfile('Set up a manager', 'Lan', '2580');
  await press(await button('I have written it down'));
  await addProfile('Add staff', 'Mai', '1234');
});

test('a phone that slept for five minutes hides the app, from a screen reader too, until the PIN', async () => {
  await act(() => switchTo('background'));
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await act(() => switchTo('active'));
  expect(screen.getByRole('heading')).toHaveTextContent('Who is at the desk?');
  await signIn(/Lan/, '2580');
  expect(screen.getByText('Signed in as Lan')).toBeVisible();
});

test('a manager’s PIN approves one save of a clerk, Cancel loses nothing, and guesses are limited', async () => {
  await press('switch-user');
  await signIn(/Mai/, '1234');
  await act(async () => openSheet(<WaiveSheet />));
  await press('save');
  await find('field-error');
  expect(screen.queryByTestId('approval')).toBeNull();

  await type('Reason', 'Noise');
  await shows('sentence', 'Noise: Mai, approved by Lan');
  await press('save');
  await shows('approval', /Only a manager can do this/);
  await approve('1234');
  await shows('field-error', 'That is not a manager’s PIN.');
  await press('cancel');
  await shows('field-error', 'Only a manager can do this.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Noise');

  await press('save');
  await approve('2580');
  await waitFor(() => expect(saved).toHaveBeenCalledWith('Noise: Mai, approved by Lan'));

  await press('save');
  for (const pin of ['0001', '0002', '0003', '0004', '0005', '2580']) await approve(pin);
  await shows('field-error', /Too many wrong tries/);
  expect(saved).toHaveBeenCalledTimes(1);
});
