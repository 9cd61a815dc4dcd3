import { Fragment, jsx, jsxs } from 'react/jsx-runtime';

// The names that compiled JSX uses in the widget runtime.
const JSX_GLOBALS = { _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsx, _Fragment: Fragment, _jsxFileName: 'widget' };

/**
 * Babel replaces a function marked `'widget'` with its source text. This turns the text back into a function that,
 * as on a phone, can reach nothing but `globals`.
 */
export function evaluateLayout<Layout>(layout: Layout, globals: object): Layout {
  const scope = { ...JSX_GLOBALS, ...globals };
  return new Function(...Object.keys(scope), `return (${String(layout)});`)(...Object.values(scope));
}
