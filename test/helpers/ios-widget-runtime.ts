/** The JavaScript that expo-widgets runs inside an iOS widget, in a context with nothing else. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import vm from 'node:vm';

// The library's own build resolves these modules to these files, through Metro and far slower.
const SOURCE = path.resolve('node_modules/expo-widgets/bundle');
const STUBS = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

/** Gives a function from a layout's text, an entry's props and a family to the SwiftUI tree. */
export function iosWidgetRuntime() {
  const bundle = execFileSync('node_modules/.bin/esbuild', [
    path.join(SOURCE, 'index.ts'),
    '--bundle',
    '--jsx=automatic',
    '--define:__DEV__=false',
    '--format=cjs',
    '--external:react-native-*',
    '--log-level=error',
    ...Object.keys(STUBS).map((name) => `--external:${name}`),
  ]);
  const context = vm.createContext();
  const start = vm.runInContext(`(require) => {${bundle}}`, context);
  start((name) => (name in STUBS ? require(path.join(SOURCE, STUBS[name])) : {}));
  return (layout, props, widgetFamily, slot = 'slot1') => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, { widgetFamily, configuration: { slot } });
  };
}
