import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

interface NativeNode {
  props: Record<string, unknown> & { text?: string; modifiers?: { $type: string }[] };
  children: NativeNode[] | null;
}

function flattenNodes(node: NativeNode | null): NativeNode[] {
  return node ? [node, ...(node.children ?? []).flatMap(flattenNodes)] : [];
}

/** Renders the result of a widget layout, and returns what the native views receive. */
export async function renderLayout(element: ReactNode) {
  const nodes = flattenNodes((await render(<>{element}</>)).toJSON() as NativeNode | null);
  const views = nodes.map(({ props }) => props);
  return {
    views,
    texts: views.flatMap(({ text }) => text || []),
    modifiers: views.flatMap(({ modifiers }) => modifiers ?? []),
  };
}
