import { COLORS, RADIUS, SPACE, TARGET, TYPE } from '@smidgen/theme';
import type { ReactElement } from 'react';

const kebabCase = (name: string): string => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const rem = (pixels: number): string => `${pixels / 16}rem`;

function font({ weight, size, line }: (typeof TYPE)[keyof typeof TYPE]): string {
  return `${weight} ${rem(size)}/${rem(line)} 'Work Sans', system-ui, sans-serif`;
}

function variables<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  toCss: (token: Token) => string,
): string {
  return Object.entries(tokens)
    .map(([name, token]) => `--${prefix}${kebabCase(name)}: ${toCss(token)};`)
    .join('\n');
}

// Paper is white, so only a screen gets the dark colours.
const CSS = `
  :root {
    ${variables('', COLORS.light, String)}
    ${variables('space-', SPACE, rem)}
    ${variables('radius-', RADIUS, rem)}
    ${variables('target-', TARGET, rem)}
    ${variables('type-', TYPE, font)}
  }
  @media screen and (prefers-color-scheme: dark) {
    :root { ${variables('', COLORS.dark, String)} }
  }
`;

/** Gives the style sheets the app's tokens, as `--tint-edge`, `--space-lg` or `--type-body`. */
export function ThemeVariables(): ReactElement {
  return <style>{CSS}</style>;
}
