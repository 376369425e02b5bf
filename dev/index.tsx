import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {BrowserDatePicker} from './BrowserDatePicker';
import {openPreviewStorage} from './previewStorage';

async function startPreview(): Promise<void> {
  const storage = await openPreviewStorage(
    new URLSearchParams(window.location.search),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App storage={storage} DatePicker={BrowserDatePicker} />,
  );
}

startPreview();
