import { type ClassValue, clsx } from 'clsx';
import { createContext, use } from 'react';
import { twMerge } from 'tailwind-merge';
import { create, plugin, type Style } from 'twrnc';
import { COLORS, type Colors } from './colors';
import { FONT_FAMILIES } from './fonts';

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Converts Tailwind class names to a style. A later class overrides an earlier conflicting one. */
  toStyle: (...classNames: ClassValue[]) => Style;
}

function createTheme(scheme: 'light' | 'dark'): Theme {
  const colors = COLORS[scheme];
  const tailwind = create({
    theme: {
      colors,
      fontSize: {
        '2xs': ['11px', '16px'],
        xs: ['12px', '18px'],
        sm: ['13px', '20px'],
        base: ['15px', '23px'],
        lg: ['16px', '24px'],
        xl: ['20px', '29px'],
        '2xl': ['26px', '38px'],
        '3xl': ['32px', '46px'],
      },
    },
    plugins: [
      plugin(({ addUtilities }) =>
        addUtilities({
          // A font loaded at run time is selected by family; `fontWeight` would fall back to the system font.
          'font-medium': { fontFamily: FONT_FAMILIES.medium, includeFontPadding: false },
          'font-bold': { fontFamily: FONT_FAMILIES.bold, includeFontPadding: false },
          'shadow-card': { boxShadow: `0 3px 10px ${colors.shadow}` },
        }),
      ),
    ],
  });
  return {
    isDark: scheme === 'dark',
    colors,
    toStyle: (...classNames) => tailwind.style(twMerge(clsx(classNames))),
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);
