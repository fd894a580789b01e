import { render } from '@testing-library/react-native';
import { createElement } from 'react';

/** Left alone, a failed assertion on an element spends minutes printing all of React's tree. */
export function printElementsBriefly() {
  const { root, unmount } = render(createElement('View'));
  Object.getPrototypeOf(root).toJSON = function () {
    return `<${this.type}>${textOf(this)}</${this.type}>`;
  };
  unmount();
}

function textOf(node) {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}
