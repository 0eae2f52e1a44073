export const declarations = {
  title: 'Guest-stay declaration',
  required: 'Required fields',
  requiredHint:
    'The guest form will not save without the fields ticked here, and check-in asks a returning guest for them.',
  export: 'Stays to declare',
  stays_one: '{{count}} stay had its guest in the house on these dates.',
  stays_other: '{{count}} stays had their guests in the house on these dates.',
  none: 'No guest was in the house on these dates.',
  gaps_one: '{{count}} guest lacks a required field, which will be blank in the file.',
  gaps_other: '{{count}} guests lack a required field, which will be blank in the file.',
  missing: 'Missing: {{fields}}',
  incomplete: 'Some stays or guests could not be read, so the file may be incomplete. See Data needing review.',
  unnamed_one: '{{count}} stay has adults who are not named. Name them from its menu, under Edit details.',
  unnamed_other: '{{count}} stays have adults who are not named. Name them from each stay’s menu, under Edit details.',
  showRest_one: 'Show {{count}} more',
  showRest_other: 'Show {{count}} more',
} as const;
