/** Other tests stub the stylesheet. These compile and apply it as a native bundle does. */
import { execFileSync } from 'node:child_process';

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useSettingsStore } from '@/stores/useSettingsStore';

import { Badge } from './Badge';
import { Button } from './Button';
import { ThemeScope } from './ThemeScope';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/global.css'],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } },
);

beforeAll(() => {
  // NativeWind reads React Native's deprecated ImageBackground export, which logs a warning.
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  setupAllComponents();
  warn.mockRestore();
});

beforeEach(() => registerCSS(css, { inlineRem: 16 }));

test('class names resolve to native styles in the colours of the theme', async () => {
  await render(<Badge tone="success" label="Open" />, { wrapper: ThemeScope });

  const label = screen.getByText('Open');
  expect(label).toHaveStyle({
    color: LIGHT_COLORS.success,
    fontFamily: 'Geist_600SemiBold',
    fontSize: 11.5,
    lineHeight: 16,
  });
  expect(label.parent).toHaveStyle({ backgroundColor: LIGHT_COLORS.successSoft, paddingTop: 4 });
});

test('a theme change updates the colours of mounted components', async () => {
  await render(<Button label="Save" onPress={jest.fn()} />, { wrapper: ThemeScope });
  const button = screen.getByRole('button');
  expect(button).toHaveStyle({ backgroundColor: LIGHT_COLORS.ink });

  await act(() => useSettingsStore.setState({ theme: 'dark' }));

  expect(button).toHaveStyle({ backgroundColor: DARK_COLORS.ink });
});
