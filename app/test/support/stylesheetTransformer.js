const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { join } = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const APP_DIRECTORY = join(__dirname, '../..');

function compileStylesheet(path, platform) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', path],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    }
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  // Under Jest, NativeWind does not register React Native's components by itself.
  return `
    require('react-native-css-interop/dist/runtime/components');
    require('react-native-css-interop').StyleSheet.registerCompiled(${JSON.stringify(styles)});
  `;
}

/** Compiles the Tailwind stylesheet as Metro does, so that rendered views have their phone styles. */
exports.createTransformer = ({ platform }) => {
  let code;
  const getCode = (path) => (code ??= compileStylesheet(path, platform));
  return {
    // The output depends on the class names in every source file, not on the stylesheet's text.
    getCacheKey: (_source, path) => createHash('sha1').update(getCode(path)).digest('hex'),
    process: (_source, path) => ({ code: getCode(path) }),
  };
};
