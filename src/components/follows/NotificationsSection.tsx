export function NotificationsSection(): null {
  return null;
}
