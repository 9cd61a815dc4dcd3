export function LockScreenPreview(_props: { onOpenLink: () => void }): null {
  return null;
}
