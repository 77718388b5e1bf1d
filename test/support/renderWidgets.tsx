import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import uiPackage from '@expo/ui/package.json';
import widgetsPackage from 'expo-widgets/package.json';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { AndroidWidgetLayout } from '../../src/services/native/widgets/AndroidWidgetLayout';
import { IosWidgetLayout } from '../../src/services/native/widgets/IosWidgetLayout';
import { widgetTheme } from '../../src/theme/widgetTheme';

const RUNTIME_PATH = path.resolve(
  `output/cache/ios-widget-runtime-${widgetsPackage.version}-${uiPackage.version}.js`,
);
const IOS_FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };
const ANDROID_SIZES = { small: { width: 160, height: 160 }, medium: { width: 340, height: 160 } };

let iosRuntime;

/** Builds the JavaScript bundle that the iOS widget extension loads. The rename makes it safe across workers. */
function buildIosRuntime() {
  const temporaryPath = `${RUNTIME_PATH}.${process.pid}`;
  mkdirSync(path.dirname(RUNTIME_PATH), { recursive: true });
  execFileSync(
    process.execPath,
    ['node_modules/expo-widgets/scripts/build-bundle.mjs', process.cwd(), '--bundle-output', temporaryPath],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // app.config.ts requires it for a release bundle. The widget runtime does not use it.
        EXPO_PUBLIC_RELAY_URL: 'https://relay.invalid',
      },
      stdio: 'pipe',
    },
  );
  renameSync(temporaryPath, RUNTIME_PATH);
}

function loadIosRuntime() {
  if (!existsSync(RUNTIME_PATH)) buildIosRuntime();
  const context = vm.createContext({ console });
  vm.runInContext(readFileSync(RUNTIME_PATH, 'utf8'), context);
  // Babel has compiled IosWidgetLayout to its source string.
  vm.runInContext(`__expoWidgetLayout = (${IosWidgetLayout})`, context);
  return context;
}

export function renderIosWidget(content, size, environment = {}) {
  iosRuntime ??= loadIosRuntime();
  const props = content ? { content, theme: widgetTheme } : {};
  const tree = iosRuntime.__expoWidgetRender(props, { widgetFamily: IOS_FAMILIES[size], ...environment });
  return JSON.parse(JSON.stringify(tree));
}

export function renderAndroidWidget(content, size, environment = {}) {
  return buildWidgetTree(
    <AndroidWidgetLayout content={content} colorScheme="light" {...ANDROID_SIZES[size]} {...environment} />,
  );
}

export const WIDGET_PLATFORMS = [
  { platform: 'iOS', renderWidget: renderIosWidget },
  { platform: 'Android', renderWidget: renderAndroidWidget },
];

export function listWidgetNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter((child) => child?.type);
  return [node, ...children.flatMap(listWidgetNodes)];
}

export function listWidgetTexts(tree) {
  return listWidgetNodes(tree).flatMap(({ props }) => props.text ?? []);
}

/** Returns the URL of each tap target, starting with the whole widget's. */
export function listWidgetUrls(tree) {
  return listWidgetNodes(tree).flatMap(
    ({ props }) =>
      props.clickActionData?.uri ??
      props.destination ??
      props.modifiers?.find(({ $type }) => $type === 'widgetURL')?.url ??
      [],
  );
}
