import {Profiler} from 'react';
import type {ProfilerOnRenderCallback} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {BrowserDatePicker} from './BrowserDatePicker';
import {installPhoneApis} from './phoneApis';
import {openPreviewStorage} from './previewStorage';

declare global {
  interface Window {
    /** Read by `npm run bench:screens`. */
    totalRenderMs?: number;
  }
}

const recordRender: ProfilerOnRenderCallback = (_id, _phase, durationMs) => {
  window.totalRenderMs = (window.totalRenderMs ?? 0) + durationMs;
};

async function startPreview(): Promise<void> {
  const storage = await openPreviewStorage(
    new URLSearchParams(window.location.search),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Profiler id="App" onRender={recordRender}>
      <App storage={storage} DatePicker={BrowserDatePicker} />
    </Profiler>,
  );
}

installPhoneApis();
startPreview();
