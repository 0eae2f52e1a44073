export const sync = {
  sync: {
    title: 'Several devices',
    text: 'On the Business plan, devices on the same Wi-Fi pair once with a code, under Settings, Sync. From then on they keep in step by themselves while both apps are open, whoever is signed in. A manager can turn that off there and tap Sync now instead. If the board says that a device is out of touch, open the app on it and check its Wi-Fi before you ask a guest to pay. If two devices check guests into one room, it shows “2 stays”: move one guest, or check one out.',
  },
} as const;
