export const team = {
  team: {
    title: 'Staff and several devices',
    text: 'On the Business plan, each person has a PIN and can open and close shifts. Devices on the same Wi-Fi pair once with a code. From then on, a manager taps Sync now under Settings, Sync. If two devices check guests into one room, it shows “2 stays”: move one guest, or check one out.',
  },
} as const;
