export function BoardsScreen(): null {
  return null;
}
