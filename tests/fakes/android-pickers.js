/**
 * The date and time dialogs of @react-native-community/datetimepicker on Android. As there, the answer is
 * the given value with the picked fields replaced, in the zone that was asked for. Only UTC is modelled.
 */
const dialogs = { answer: undefined };

const dialog = (action, replaceFields) => ({
  async open({ value, timeZoneName }) {
    if (timeZoneName !== 'UTC') throw new Error(`Unmodelled zone: ${timeZoneName}`);
    if (!dialogs.answer) return { action: 'dismissedAction' };
    return {
      action,
      timestamp: Date.parse(replaceFields(new Date(value).toISOString(), dialogs.answer)),
      utcOffset: 0,
    };
  },
  dismiss: async () => false,
});

module.exports = {
  dialogs,
  datePicker: dialog('dateSetAction', (shown, day) => `${day}${shown.slice(10, 16)}Z`),
  timePicker: dialog('timeSetAction', (shown, time) => `${shown.slice(0, 11)}${time}Z`),
};
