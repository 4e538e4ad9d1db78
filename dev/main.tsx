import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { Appearance } from 'react-native';

import './browser/phone.css';
import { bootPhone } from './browser/bootPhone';
import { emulateFontScale } from './browser/emulateFontScale';
import { emulateRightToLeft } from './browser/emulateRightToLeft';
import { getRootElement } from './browser/getRootElement';
import { consumeLaunchParameters } from './browser/launchParameters';
import { loadFonts } from './browser/loadFonts';
import { makeScrollViewsFocusable } from './browser/makeScrollViewsFocusable';
import { supportDirectionStyle } from './browser/supportDirectionStyle';

async function startPreview(): Promise<void> {
  const { phoneName, setup } = consumeLaunchParameters();
  const [simulator] = await Promise.all([
    bootPhone(phoneName, setup),
    loadFonts(),
    LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl }),
  ]);

  const { isRightToLeft, fontScale, systemTheme } = simulator.getState();
  supportDirectionStyle();
  makeScrollViewsFocusable();
  if (isRightToLeft) {
    emulateRightToLeft();
  }
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  if (systemTheme !== 'browser') {
    Object.assign(Appearance, { getColorScheme: () => systemTheme });
  }

  // Skia reads CanvasKit, and libraries read the layout direction, when they are imported.
  const { startApp } = await import('./browser/startApp');
  await startApp(getRootElement(), simulator, setup);
}

void startPreview();
