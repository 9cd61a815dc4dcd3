/** What the phone draws itself, whatever the app's theme. */
export const SYSTEM_COLORS = {
  wallpaper: ['#2C2468', '#181838', '#6E4358'],
  text: '#F2F2F5',
  secondaryText: '#D4D2E2',
  material: '#FFFFFF24',
  island: '#000000',
} as const;
