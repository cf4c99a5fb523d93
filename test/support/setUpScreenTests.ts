import { execFileSync } from 'node:child_process';

import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

function compileNativeCss() {
  const env = { ...process.env, NATIVEWIND_OS: 'ios' };
  return execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

const nativeCss = compileNativeCss();

// Screens render with the styles that NativeWind computes on a phone.
beforeEach(() => {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
});

const consoleSpies = (['error', 'warn'] as const).map((method) =>
  jest.spyOn(console, method).mockImplementation(() => {}),
);

// Under Jest a sheet's scroll view has no native tag.
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
  jest.clearAllMocks();
  expect(messages.filter(([message]) => message !== EXPECTED_WARNING)).toEqual([]);
});
