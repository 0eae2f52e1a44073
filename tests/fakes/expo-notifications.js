// The part of expo-notifications in use here, with the refusals of its Swift and Kotlin sources.
const { Platform } = require('react-native');

const system = {
  reset(access = 'granted') {
    Object.assign(system, {
      access,
      /** What the user will answer when asked. */
      answer: 'granted',
      pending: [],
      channels: new Set(),
      prompts: 0,
      rewrites: 0,
      failure: undefined,
    });
  },
};
system.reset();

async function getPermissionsAsync() {
  const granted = system.access === 'granted';
  // Android says "denied" before it has ever asked.
  const unasked = Platform.OS === 'android' ? 'denied' : 'undetermined';
  const status = { granted: 'granted', unasked, denied: 'denied' }[system.access];
  return { granted, status, canAskAgain: system.access !== 'denied' };
}

module.exports = {
  system,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (system.access === 'unasked' && (Platform.OS === 'ios' || system.channels.size > 0)) {
      system.prompts += 1;
      system.access = system.answer;
    }
    return getPermissionsAsync();
  },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void system.channels.add(id),
  async cancelAllScheduledNotificationsAsync() {
    system.rewrites += 1;
    system.pending = [];
  },
  async scheduleNotificationAsync({ content, trigger }) {
    if (system.failure) throw system.failure;
    if (trigger.date <= Date.now()) throw new Error('time interval must be greater than 0');
    if (Platform.OS === 'android' && !system.channels.has(trigger.channelId)) throw new Error('No such channel');
    system.pending.push({ at: new Date(trigger.date).toISOString(), title: content.title, body: content.body });
  },
};
