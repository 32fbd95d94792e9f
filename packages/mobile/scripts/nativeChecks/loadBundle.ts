// Evaluates a release bundle in a context that has only the ECMAScript globals and mocks of the native bindings.

import { setTimeout as delay } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import type { StorePlatform } from '@shoreline/shared';
import appManifest from '../../app.json';
import {
  createNativeModuleProxy,
  createNativeObject,
  SAFE_AREA_EVENT,
} from './nativeModuleMocks';
import { readText } from './project';

const RENDER_TIMEOUT_MS = 20_000;
const ERROR_LOG_LEVEL = 3;
/** Reading a global of a context is slow, so the bundle receives these as parameters. */
const INJECTED_GLOBALS =
  'Array, Error, Infinity, Map, Math, Number, Object, Promise, Reflect, Set, String, Symbol';
const FEATURES_ABSENT_FROM_HERMES = [
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'globalThis.WebAssembly',
];

interface ShadowNode {
  props: { text?: string };
  children: ShadowNode[];
}

function listTexts({ props, children }: ShadowNode): string[] {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

function createUiManager(onCommit: (nodes: ShadowNode[]) => void): object {
  let dispatchEvent: (target: object, type: string, payload: object) => void;
  const cloneNode = (
    node: ShadowNode,
    props: object,
    children: ShadowNode[]
  ) => ({
    props: { ...node.props, ...props },
    children,
  });

  return createNativeObject({
    registerEventHandler: (handler: typeof dispatchEvent) =>
      (dispatchEvent = handler),
    createNode(
      ...[, viewName, , props, target]: [number, string, number, object, object]
    ) {
      // The provider renders its children only after this event.
      if (viewName === 'RNCSafeAreaProvider')
        setImmediate(() =>
          dispatchEvent(target, 'topInsetsChange', SAFE_AREA_EVENT)
        );
      return { props: { ...props }, children: [] };
    },
    cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: object) =>
      cloneNode(node, props, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: object) =>
      cloneNode(node, props, node.children),
    appendChild: (parent: ShadowNode, child: ShadowNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes: ShadowNode[], node: ShadowNode) =>
      nodes.push(node),
    completeRoot: (_rootTag: number, nodes: ShadowNode[]) => onCommit(nodes),
  });
}

/** Lets the Node process exit while `timer` is pending, and returns its id. */
function unrefTimer(timer: unknown): number {
  return Number((timer as NodeJS.Timeout).unref());
}

const TIMER_BINDINGS = {
  setTimeout: (callback: () => void, delayMs?: number) =>
    unrefTimer(setTimeout(callback, delayMs)),
  setInterval: (callback: () => void, delayMs?: number) =>
    unrefTimer(setInterval(callback, delayMs)),
  requestAnimationFrame: (callback: () => void) =>
    unrefTimer(setTimeout(callback)),
  clearTimeout,
  clearInterval,
  cancelAnimationFrame: clearTimeout,
};

/** `globals` are added to the context. */
export function loadBundle(
  bundlePath: string,
  os: StorePlatform,
  globals: object = {}
) {
  const errors: string[] = [];
  let rootNodes: ShadowNode[] = [];
  let renderCount = 0;

  const context = createContext({
    ...TIMER_BINDINGS,
    ...globals,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$handleException: (error: Error) =>
      errors.push(error.stack ?? String(error)),
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createNativeObject({
      getStaticFeatureFlag: () => false,
    }),
    __workletsModuleProxy: createNativeObject({
      getStaticFeatureFlag: () => false,
    }),
    // React calls this hook after each render, also when no view has changed.
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (renderCount += 1),
    },
    nativeFabricUIManager: createUiManager(nodes => (rootNodes = nodes)),
    nativeLoggingHook: (message: string, level: number) =>
      level >= ERROR_LOG_LEVEL && errors.push(message),
    nativeModuleProxy: createNativeModuleProxy(os),
    nativePerformanceNow: () => performance.now(),
  });
  for (const feature of FEATURES_ABSENT_FROM_HERMES)
    runInContext(`delete ${feature}`, context);
  runInContext(
    `((${INJECTED_GLOBALS}) => {${readText(bundlePath)}\n})(${INJECTED_GLOBALS})`,
    context,
    bundlePath
  );

  return {
    getRenderCount: () => renderCount,
    /** Mounts the root component. Rejects when the app reports an error or does not show `expectedText`. */
    async renderApp(expectedText: string): Promise<void> {
      context.RN$AppRegistry.runApplication(appManifest.name, {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      });
      const deadlineAtMs = Date.now() + RENDER_TIMEOUT_MS;
      let texts: string[] = [];
      while (!texts.includes(expectedText)) {
        if (Date.now() > deadlineAtMs)
          throw new Error(
            `The ${os} bundle rendered [${texts.join(', ')}] without expectedText "${expectedText}"`
          );
        await delay(1);
        if (errors.length > 0)
          throw new Error(`The ${os} bundle reported: ${errors.join('\n')}`);
        texts = rootNodes.flatMap(listTexts);
      }
    },
  };
}
