import { type ComponentType, createElement, lazy, type ReactNode, Suspense } from 'react';

import type { Simulator } from '../../simulator/Simulator';

export interface SimulatorProps {
  readonly simulator: Simulator;
}

/** Loads a view that needs the DOM when it is first rendered. Under Jest it renders nothing. */
export function createBrowserView<Props extends object>(
  simulator: Simulator,
  loadView: () => Promise<ComponentType<Props & SimulatorProps>>,
): ComponentType<Props> {
  const LazyView = lazy(async () => ({ default: await loadView() }));
  return function BrowserView(props: Props): ReactNode {
    return typeof HTMLCanvasElement === 'undefined'
      ? null
      : createElement(Suspense, null, createElement(LazyView, { ...props, simulator }));
  };
}
