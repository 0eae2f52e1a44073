export const team = {
  team: {
    title: 'Staff and managers',
    text: 'On the Business plan, each person has a PIN and can open and close shifts. A lock marks what is a manager’s. When a save needs one, a manager types their PIN on the spot and the clerk stays signed in. Where there are desk profiles, a manager’s profile locks after five idle minutes, and their PIN brings back what they were typing.',
  },
  shifts: {
    title: 'Shifts and the drawer',
    text: 'Count the drawer to open a shift, and again to close it. When you pay for something from the drawer, record an expense with Paid from the drawer ticked, and the count will agree. Your handover note waits on the board for the next person.',
  },
} as const;
