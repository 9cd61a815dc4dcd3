export function ActiveFollows(): null {
  return null;
}
