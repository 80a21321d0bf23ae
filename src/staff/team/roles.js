export const ROLE_OPTIONS = [
  {
    value: 'staff',
    label: 'Staff',
    detail: 'Sets up seasons, events, entries and sponsors',
    icon: 'clipboard-outline',
  },
  {
    value: 'scorekeeper',
    label: 'Scorekeeper',
    detail: 'Also scores events and manages the team',
    icon: 'flag-outline',
  },
];

export function getRoleOption(role) {
  return ROLE_OPTIONS.find((option) => option.value === role);
}
